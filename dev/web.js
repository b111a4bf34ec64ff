import {indexedDBLocalPersistence} from 'firebase/auth';
import {createBrowserAdapters} from '../web/adapters';
import {mountApp} from '../web/mountApp';
import {getDevAddresses} from './addresses';
import {createDevAdapters} from './createDevAdapters';

const browserAdapters = createBrowserAdapters();

mountApp({
  ...browserAdapters,
  ...createDevAdapters({
    // The page is served from the base port.
    addresses: getDevAddresses({basePort: window.location.port}),
    authPersistence: indexedDBLocalPersistence,
    fileStore: browserAdapters.fileStore,
  }),
});
