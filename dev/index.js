// The entry point of debug builds.
import '~adapters/polyfills';
import {getReactNativePersistence} from 'firebase/auth';
import {AppRegistry, NativeModules} from 'react-native';
import {createDeviceAdapters} from '~adapters/createDeviceAdapters';
import {name as appName} from '../app.json';
import App from '../src/App';
import {getDevAddresses} from './addresses';
import {createDevAdapters} from './createDevAdapters';

// The emulators run on the machine that served this bundle.
const {scriptURL} = NativeModules.SourceCode.getConstants();
const addresses = getDevAddresses({host: new URL(scriptURL).hostname});

const deviceAdapters = createDeviceAdapters(addresses);
const adapters = {
  ...deviceAdapters,
  ...createDevAdapters({
    addresses,
    authPersistence: getReactNativePersistence(deviceAdapters.storage),
    fileStore: deviceAdapters.fileStore,
  }),
};

const Root = () => <App adapters={adapters} />;

AppRegistry.registerComponent(appName, () => Root);
