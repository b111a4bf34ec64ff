import {execFileSync} from 'node:child_process';
import {mkdirSync} from 'node:fs';
import path from 'node:path';
import {resolveProjectPath} from './runner/paths.js';

const OUTPUT_DIRECTORY = resolveProjectPath('build/bundles');
const HERMESC_PATH = resolveProjectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

/**
 * Returns the bundle's path; its source map is beside it. The native release
 * builds do not minify, because they compile the bundle to bytecode.
 */
export function buildReleaseBundle({platform, isMinified = false}) {
  const bundlePath = path.join(
    OUTPUT_DIRECTORY,
    `${platform}${isMinified ? '.min' : ''}.jsbundle`,
  );
  mkdirSync(OUTPUT_DIRECTORY, {recursive: true});
  execFileSync(resolveProjectPath('node_modules/.bin/react-native'), [
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    `--minify=${isMinified}`,
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${bundlePath}.map`,
  ]);
  return bundlePath;
}

/**
 * Returns the bytecode's path. The flags are the Gradle plugin's, in which
 * `-output-source-map` moves the debug information out of the bytecode.
 */
export function compileBytecode(bundlePath) {
  const outputPath = `${bundlePath}.hbc`;
  execFileSync(HERMESC_PATH, [
    '-emit-binary',
    '-O',
    '-output-source-map',
    '-w',
    '-out',
    outputPath,
    bundlePath,
  ]);
  return outputPath;
}
