// The server of `react-native start`. That command also downloads DevTools and
// requests the latest version from GitHub, and has no option to disable either.
import {createDevServerMiddleware} from '@react-native-community/cli-server-api';
import {createDevMiddleware} from '@react-native/dev-middleware';
import Metro from 'metro';
import {getDevAddresses} from '../addresses.js';

async function servePhones({host, ports: {metro: port}}) {
  const config = await Metro.loadConfig({port});
  const {watchFolders} = config;
  const devServer = createDevServerMiddleware({host, port, watchFolders});
  const devTools = createDevMiddleware({
    serverBaseUrl: `http://${host}:${port}`,
    logger: console,
    // DevTools opens in Chrome or Edge instead of its own downloaded app.
    unstable_experiments: {enableStandaloneFuseboxShell: false},
  });

  await Metro.runServer(config, {
    host,
    unstable_extraMiddleware: [devServer.middleware, devTools.middleware],
    websocketEndpoints: {
      ...devServer.websocketEndpoints,
      ...devTools.websocketEndpoints,
    },
  });
  console.log(`Listening on port ${port}`);
}

servePhones(getDevAddresses({basePort: process.env.CREWSLIP_BASE_PORT}));
