import {indexedDBLocalPersistence} from 'firebase/auth';
import {parseConfig} from '~adapters/config';
import {createBackend} from '~services/backend';
import {createFirebase} from '~services/firebase';
import {createMediaStore} from '~services/mediaStore';
import {createPush} from '~services/push';
import {createBrowserAdapters} from './adapters';
import {billing} from './adapters/billing';
import {mountApp} from './mountApp';

// `npm run build:web` writes the variables of .env into this element.
const config = parseConfig(
  JSON.parse(document.getElementById('settings').text),
);
const adapters = createBrowserAdapters();
const backend = createBackend(
  createFirebase({
    options: config.firebase,
    authPersistence: indexedDBLocalPersistence,
  }),
);
const mediaStore = createMediaStore({...adapters, config, backend});
const push = createPush({backend});

mountApp({...adapters, config, backend, billing, mediaStore, push});
