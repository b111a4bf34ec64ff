import {createEmulatorBackend} from './createEmulatorBackend';
import {createFakeBilling} from './fakes/billing';
import {createFakeMediaStore} from './fakes/mediaStore';
import {createFakePush} from './fakes/push';

/** Returns the adapters that connect the app to the local services. */
export function createDevAdapters({addresses, authPersistence, fileStore}) {
  const config = {
    serverUrl: addresses.serverUrl,
    termsUrl: 'https://example.com/terms',
    privacyUrl: 'https://example.com/privacy',
  };
  const backend = createEmulatorBackend({addresses, authPersistence});
  return {
    config,
    backend,
    billing: createFakeBilling(),
    mediaStore: createFakeMediaStore({config, backend, fileStore}),
    push: createFakePush({backend}),
  };
}
