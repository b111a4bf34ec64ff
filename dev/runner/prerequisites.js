import {spawnSync} from 'node:child_process';
import {once} from 'node:events';
import net from 'node:net';
import {StartupError} from './StartupError.js';

const PREREQUISITES = [
  {
    checkCommand: 'command -v firebase',
    message:
      'The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14',
  },
  {
    // macOS has a java stub on PATH even when no runtime is installed.
    checkCommand: 'java -version',
    message:
      'Java is not on PATH. The Firestore emulator requires Java 11 or later.',
  },
];

export function assertPrerequisites() {
  const messages = PREREQUISITES.filter(
    ({checkCommand}) => spawnSync(checkCommand, {shell: true}).status !== 0,
  ).map(({message}) => message);
  if (messages.length > 0) {
    throw new StartupError(messages.join('\n'));
  }
}

export async function assertPortsFree({host, ports}) {
  for (const [name, port] of Object.entries(ports)) {
    const server = net.createServer();
    try {
      await once(server.listen(port, host), 'listening');
    } catch (error) {
      throw new StartupError(
        `Port ${port} (${name}) is not available: ${error.code}. Stop the process that uses it, or set CREWSLIP_BASE_PORT to move every port.`,
      );
    }
    await once(server.close(), 'close');
  }
}
