import {existsSync, readFileSync} from 'node:fs';
import {parseEnv} from 'node:util';
import {buildWebApp} from '../runner/buildWebApp.js';

/** Returns the variables that .env.example names, from the environment or .env. */
function readSettings() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const names = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));
  const missingNames = names.filter(name => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `.env must set ${missingNames.join(', ')} (see .env.example)`,
    );
  }
  return Object.fromEntries(names.map(name => [name, process.env[name]]));
}

buildWebApp({
  entry: 'web/index.js',
  outputDirectory: 'build/web',
  settings: readSettings(),
});
