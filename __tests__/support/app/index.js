export {createTestDevice} from './createTestDevice';
export {launchApp, launchAppAs, relaunchApp} from './launchApp';
export {server} from './server';
