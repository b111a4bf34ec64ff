import {spawn} from 'node:child_process';
import {once} from 'node:events';

/** Runs `command` on this process's terminal and resolves to its exit code. */
export async function runCommand(command, args, {signal}) {
  const child = spawn(command, args, {stdio: 'inherit', signal});
  const [exitCode] = await once(child, 'exit');
  return exitCode ?? 1;
}
