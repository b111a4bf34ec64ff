import {startProcess} from './startProcess.js';

export function startBrowserBundler(session) {
  return startProcess(session, {
    name: 'web',
    command: process.execPath,
    args: ['dev/scripts/serveWeb.js'],
    readyText: 'Listening on port',
  });
}

export function startPhoneBundler(session) {
  const {host, ports} = session.addresses;
  return startProcess(session, {
    name: 'metro',
    command: 'react-native',
    args: [
      'start',
      '--no-interactive',
      `--host=${host}`,
      `--port=${ports.metro}`,
    ],
    // The last line of Metro's banner.
    readyText: 'Fast - Scalable - Integrated',
  });
}
