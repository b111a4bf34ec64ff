import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {runWithLocalServices} from '../runner/runWithLocalServices.js';

// Lets the tests run while `npm run dev` holds the base ports.
const TEST_PORT_OFFSET = 50;

async function runJest({signal}) {
  const jestProcess = spawn('jest', process.argv.slice(2), {
    stdio: 'inherit',
    signal,
  });
  const [exitCode] = await once(jestProcess, 'exit');
  process.exitCode = exitCode ?? 1;
}

runWithLocalServices({name: 'test', portOffset: TEST_PORT_OFFSET}, runJest);
