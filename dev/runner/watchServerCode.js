import {utimesSync, watch} from 'node:fs';
import {resolveProjectPath} from './paths.js';

function touchFunctionsEntry() {
  const now = new Date();
  utimesSync(resolveProjectPath('dev/functions/index.js'), now, now);
}

/** Reloads the functions after an edit: the emulator watches only dev/functions. */
export function watchServerCode({signal}) {
  for (const directory of ['functions/src', 'functions/domain']) {
    watch(
      resolveProjectPath(directory),
      {recursive: true, signal},
      touchFunctionsEntry,
    ).on('error', console.error);
  }
}
