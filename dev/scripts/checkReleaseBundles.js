import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {MB} from '../../functions/domain/limits.js';
import {buildReleaseBundle, compileBytecode} from '../releaseBundle.js';
import {PROJECT_ROOT} from '../runner/paths.js';

const DEV_MODULE_PATTERN = /^(dev|__tests__)\//;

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

for (const platform of ['android', 'ios']) {
  const bundlePath = buildReleaseBundle({platform});
  assertNoDevModules(bundlePath);
  const {size} = statSync(compileBytecode(bundlePath));
  console.log(`${platform}: ${(size / MB).toFixed(1)} MB of Hermes bytecode`);
}
