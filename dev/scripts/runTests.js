import {runCommand} from '../runner/runCommand.js';
import {runWithLocalServices} from '../runner/runWithLocalServices.js';

// Lets the tests run while `npm run dev` holds the base ports.
const TEST_PORT_OFFSET = 50;

async function runJest(session) {
  process.exitCode = await runCommand('jest', process.argv.slice(2), session);
}

runWithLocalServices({name: 'test', portOffset: TEST_PORT_OFFSET}, runJest);
