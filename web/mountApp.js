import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import App from '../src/App';
import {navigation} from './navigation';
import SingleTabGate from './SingleTabGate';

const Root = ({adapters}) => (
  <SingleTabGate>
    <App adapters={adapters} />
  </SingleTabGate>
);

export function mountApp(adapters) {
  AppRegistry.registerComponent(appName, () => Root);
  AppRegistry.runApplication(appName, {
    rootTag: document.getElementById('root'),
    initialProps: {adapters: {...adapters, navigation}},
  });
}
