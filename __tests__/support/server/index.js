export * from '../businessContent';
export * from './context';
export * from './factories';
export * from './http';
export * from './inbox';
export * from './operations';
export * from './polling';
export * from './records';
