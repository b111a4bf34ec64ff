import {randomUUID} from 'node:crypto';
import {inMemoryPersistence} from 'firebase/auth';
import {createEmulatorBackend} from '~dev/createEmulatorBackend';
import {createFakeBilling} from '~dev/fakes/billing';
import {createFakeClock} from '~dev/fakes/clock';
import {createFakeMediaStore} from '~dev/fakes/mediaStore';
import {createFakePush} from '~dev/fakes/push';
import {createTestFileStore} from './createTestFileStore';
import {createTestNetwork} from './createTestNetwork';
import {createTestNotifier} from './createTestNotifier';
import {createTestStorage} from './createTestStorage';
import {TEST_COMPONENTS} from './testComponents';
import {registerTestCleanup} from './testCleanup';

const REGIONAL_SETTINGS = {
  locale: 'en-US',
  country: 'US',
  currency: 'USD',
  timeZone: 'America/Chicago',
};

function createAsyncMocks(...names) {
  return Object.fromEntries(names.map(name => [name, jest.fn(async () => {})]));
}

/** Auth's Node build has no device persistence, so this one outlives a launch. */
function createAuthPersistence(authStorage) {
  return class extends inMemoryPersistence {
    storage = authStorage;
  };
}

/** A phone: what outlives one launch of the app, and its test doubles. */
export async function createTestDevice() {
  const network = await createTestNetwork();
  registerTestCleanup(network.close);

  return {
    network,
    appName: randomUUID(),
    authStorage: {},
    storage: createTestStorage(),
    billing: createFakeBilling(),
    clock: createFakeClock(),
    fileStore: createTestFileStore(),
    notifier: createTestNotifier(),
    documentPicker: createAsyncMocks('pickTextFile'),
    imagePicker: createAsyncMocks('pickImages'),
    sharing: createAsyncMocks(
      'copyText',
      'saveFile',
      'shareFile',
      'shareLink',
      'viewFile',
    ),
    device: {
      ...createAsyncMocks('hideSplash', 'openDirections', 'openSettings'),
      getRegionalSettings: jest.fn(() => REGIONAL_SETTINGS),
    },
  };
}

/** Returns the adapters for one launch on `testDevice`. */
export function createTestAdapters({
  network,
  appName,
  authStorage,
  ...testDoubles
}) {
  const {addresses, connectivity} = network;
  const config = {
    serverUrl: addresses.serverUrl,
    termsUrl: 'https://crewslip.test/terms',
    privacyUrl: 'https://crewslip.test/privacy',
  };
  const backend = createEmulatorBackend({
    addresses,
    authPersistence: createAuthPersistence(authStorage),
    appName,
  });

  return {
    ...testDoubles,
    backend,
    components: TEST_COMPONENTS,
    config,
    connectivity,
    mediaStore: createFakeMediaStore({
      config,
      backend,
      fileStore: testDoubles.fileStore,
    }),
    push: createFakePush({backend}),
  };
}

/** Discards the running app's later writes, as killing its process would. */
export function detachStorage(testDevice) {
  testDevice.storage = createTestStorage(testDevice.storage.values);
}
