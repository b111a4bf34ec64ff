import express from 'express';
import Metro from 'metro';
import {getDevAddresses} from '../addresses.js';
import {resolveProjectPath} from '../runner/paths.js';

const BUNDLE_URL = '/dev/web.bundle?platform=web&dev=true';

// Every URL of Metro that the page requests has a file extension.
const SCREEN_PATH_PATTERN = /^[^.]*$/;

async function serveWeb({host, ports}) {
  const config = await Metro.loadConfig({
    config: resolveProjectPath('metro.web.config.js'),
  });
  const {middleware} = await Metro.createConnectMiddleware(config);

  express()
    .use(express.static(resolveProjectPath('web/public')))
    .get(SCREEN_PATH_PATTERN, (request, response) =>
      response.sendFile('index.html', {root: resolveProjectPath('web')}),
    )
    .get('/app.js', (request, response) => response.redirect(BUNDLE_URL))
    .use('/fonts', express.static(resolveProjectPath('src/assets/fonts')))
    .use(middleware)
    .listen(ports.web, host)
    .on('listening', () => console.log(`Listening on port ${ports.web}`));
}

serveWeb(getDevAddresses({basePort: process.env.CREWSLIP_BASE_PORT}));
