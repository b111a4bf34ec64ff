import {execFile} from 'node:child_process';
import {once} from 'node:events';
import {promisify} from 'node:util';
import express from 'express';
import {hosting} from '../../firebase.json';
import {TEST_ADDRESSES, waitForInboxMessage} from './server';
import {registerCleanup} from './server/cleanup';

const OUTPUT_DIRECTORY = 'build/web-test';
const {host, ports} = TEST_ADDRESSES;

export const WEB_APP_URL = `http://${host}:${ports.web}`;

/** Builds the web app, and serves it with the headers and rewrite of firebase.json. */
export async function startWebApp() {
  // Jest's NODE_ENV would change the Babel output.
  const {NODE_ENV, ...env} = process.env;
  await promisify(execFile)(
    process.execPath,
    ['dev/scripts/buildTestWeb.js', OUTPUT_DIRECTORY],
    {env},
  );
  const [{headers}] = hosting.headers;
  const [{destination}] = hosting.rewrites;
  const server = express()
    .use((request, response, next) => {
      headers.forEach(({key, value}) => response.set(key, value));
      next();
    })
    .use(express.static(OUTPUT_DIRECTORY))
    .use((request, response) =>
      response.sendFile(destination, {root: OUTPUT_DIRECTORY}),
    )
    .listen(ports.web, host);
  await once(server, 'listening');
  registerCleanup(() => server.close().closeAllConnections());
}

/** Of several matches, clicks the topmost. */
export function clickButton(page, name) {
  return page.getByRole('button', {name, exact: true}).last().click();
}

export function waitForHeading(page, name) {
  return page.getByRole('heading', {name, exact: true}).waitFor();
}

export async function signIn(page, email) {
  await page.goto(WEB_APP_URL);
  await page.getByRole('textbox', {name: 'Email'}).fill(email);
  await clickButton(page, 'Email me a code');
  const {subject} = await waitForInboxMessage(email);
  await page.getByLabel('Six-digit code').fill(subject.match(/\d{6}/)[0]);
  await page.getByRole('tab', {name: 'More'}).waitFor();
}
