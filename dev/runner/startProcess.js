import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {appendFileSync, readFileSync, writeFileSync} from 'node:fs';
import path from 'node:path';
import {createInterface} from 'node:readline';
import {StartupError} from './StartupError.js';

/**
 * Starts a process that stops with `session`. Each line that it prints goes to
 * `<name>.log` and to an `output` event. Resolves when one contains `readyText`.
 */
export async function startProcess(
  session,
  {name, command, args, cwd, env, readyText},
) {
  const logPath = path.join(session.logDirectory, `${name}.log`);
  writeFileSync(logPath, '');

  // Detached, so that Ctrl-C reaches the child only through the session: the
  // Firebase CLI skips its data export when it receives a second signal.
  const child = spawn(command, args, {
    cwd,
    env: {...process.env, ...env},
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const exited = once(child, 'exit').then(([exitCode, signal]) =>
    session.abort(
      new StartupError(
        `${readFileSync(logPath, 'utf8')}\n${name} exited with ${signal ?? `code ${exitCode}`}.`,
      ),
    ),
  );
  session.addCleanup(() => {
    child.kill();
    return exited;
  });

  const ready = new Promise(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        appendFileSync(logPath, `${line}\n`);
        session.events.emit('output', {name, line});
        if (line.includes(readyText)) {
          resolve();
        }
      });
    }
  });
  await Promise.race([ready, session.aborted]);
  session.signal.throwIfAborted();
  return {logPath};
}
