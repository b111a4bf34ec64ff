import {startProcess} from './startProcess.js';

function startBundler(session, name, scriptPath) {
  return startProcess(session, {
    name,
    command: process.execPath,
    args: [scriptPath],
    readyText: 'Listening on port',
  });
}

export function startBrowserBundler(session) {
  return startBundler(session, 'web', 'dev/scripts/serveWeb.js');
}

export function startPhoneBundler(session) {
  return startBundler(session, 'metro', 'dev/scripts/servePhones.js');
}
