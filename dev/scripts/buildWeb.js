import {existsSync} from 'node:fs';
import {cp, readFile, rm, writeFile} from 'node:fs/promises';
import {parseEnv} from 'node:util';
import Metro from 'metro';

const OUTPUT_DIRECTORY = 'build/web';

/** Returns the variables that .env.example names, from the environment or .env. */
async function readSettings() {
  if (existsSync('.env')) {
    process.loadEnvFile('.env');
  }
  const names = Object.keys(parseEnv(await readFile('.env.example', 'utf8')));
  const missingNames = names.filter(name => !process.env[name]);
  if (missingNames.length > 0) {
    throw new Error(
      `.env must set ${missingNames.join(', ')} (see .env.example)`,
    );
  }
  return Object.fromEntries(names.map(name => [name, process.env[name]]));
}

async function writePage(settings) {
  const html = await readFile('web/index.html', 'utf8');
  const json = JSON.stringify(settings).replaceAll('<', '\\u003c');
  await writeFile(
    `${OUTPUT_DIRECTORY}/index.html`,
    html.replace(/<script id="settings".*?>/, startTag => startTag + json),
  );
}

async function buildWeb() {
  const settings = await readSettings();
  await rm(OUTPUT_DIRECTORY, {recursive: true, force: true});
  await cp('src/assets/fonts', `${OUTPUT_DIRECTORY}/fonts`, {recursive: true});
  await writePage(settings);
  await Metro.runBuild(
    await Metro.loadConfig({config: 'metro.web.config.js'}),
    {
      entry: 'web/index.js',
      platform: 'web',
      out: `${OUTPUT_DIRECTORY}/app.js`,
    },
  );
}

buildWeb();
