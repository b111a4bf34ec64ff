import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {MB} from '../../functions/domain/limits.js';
import {PROJECT_ROOT, resolveProjectPath} from '../runner/paths.js';

const OUTPUT_DIRECTORY = resolveProjectPath('build/bundles');
const DEV_MODULE_PATTERN = /^(dev|__tests__)\//;
const HERMESC_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function buildBundle(platform, bundlePath) {
  execFileSync(
    'react-native',
    [
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      // As in the native release builds, where Hermes makes minifying redundant.
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
    ],
    {stdio: 'inherit'},
  );
}

function assertNoDevModules(bundlePath) {
  const {sources} = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  const devModules = sources
    .map(source => path.relative(PROJECT_ROOT, source))
    .filter(source => DEV_MODULE_PATTERN.test(source));
  if (devModules.length > 0) {
    throw new Error(
      `${bundlePath} contains dev modules: ${devModules.join(', ')}`,
    );
  }
}

function compileBytecode(bundlePath) {
  const outputPath = `${bundlePath}.hbc`;
  execFileSync(
    HERMESC_PATH,
    ['-emit-binary', '-O', '-w', '-out', outputPath, bundlePath],
    {stdio: 'inherit'},
  );
  const sizeMb = (statSync(outputPath).size / MB).toFixed(1);
  console.log(`${path.basename(outputPath)}: ${sizeMb} MB of Hermes bytecode`);
}

mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
for (const platform of ['android', 'ios']) {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  buildBundle(platform, bundlePath);
  assertNoDevModules(bundlePath);
  compileBytecode(bundlePath);
}
