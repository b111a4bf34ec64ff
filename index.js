import '~adapters/polyfills';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry} from 'react-native';
import Config from 'react-native-config';
import {createBilling} from '~adapters/billing';
import {parseConfig} from '~adapters/config';
import {createDeviceAdapters} from '~adapters/createDeviceAdapters';
import {createBackend} from '~services/backend';
import {createFirebase} from '~services/firebase';
import {createMediaStore} from '~services/mediaStore';
import {createPush} from '~services/push';
import {name as appName} from './app.json';
import App from './src/App';

const config = parseConfig(Config);
const deviceAdapters = createDeviceAdapters(config);
const {fileStore, storage} = deviceAdapters;
const backend = createBackend(
  createFirebase({
    options: config.firebase,
    authPersistence: getReactNativePersistence(storage),
  }),
);
const adapters = {
  ...deviceAdapters,
  config,
  backend,
  billing: createBilling(config),
  mediaStore: createMediaStore({config, backend, fileStore}),
  push: createPush({backend}),
};

const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => Root);
