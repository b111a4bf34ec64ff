import {render, screen, within} from '@testing-library/react-native';
import {randomUUID} from 'node:crypto';
import {View} from 'react-native';
import App from '../../../src/App';
import {
  createTestAdapters,
  createTestDevice,
  detachStorage,
} from './createTestDevice';
import {createUserActions} from './createUserActions';
import {signInAs} from './server';
import {registerTestCleanup} from './testCleanup';

// The testing library fires events only in its latest root, so every running
// app is a child of one root.
const appElements = new Map();

function mountApp(appId, adapters) {
  const renderRoot = appElements.size === 0 ? render : screen.rerender;
  appElements.set(
    appId,
    <View key={appId} testID={appId}>
      <App adapters={adapters} />
    </View>,
  );
  renderRoot(<View>{[...appElements.values()]}</View>);
  return within(screen.getByTestId(appId));
}

/**
 * Renders the app on `device` against the emulators. Returns the testing
 * library's queries, the user actions, `device`, `adapters` and `kill`.
 */
export function launchApp(device) {
  const appId = randomUUID();
  const adapters = createTestAdapters(device);
  const queries = mountApp(appId, adapters);

  async function kill() {
    if (appElements.delete(appId)) {
      detachStorage(device);
      screen.rerender(<View>{[...appElements.values()]}</View>);
      await adapters.backend.close();
    }
  }
  registerTestCleanup(kill);

  return {...queries, ...createUserActions(queries), adapters, device, kill};
}

export async function relaunchApp(app) {
  await app.kill();
  return launchApp(app.device);
}

/** Launches the app on a new device, signed in as `user`. */
export async function launchAppAs(user) {
  const app = launchApp(await createTestDevice());
  await signInAs(app.adapters, user);
  return app;
}
