import {createRequire} from 'node:module';
import {dirname} from 'node:path';
import {fileURLToPath} from 'node:url';
import express from 'express';
import {FONT_DIRECTORY} from './fonts.js';

const SCRIPT_DIRECTORY = fileURLToPath(
  new URL('../../public', import.meta.url),
);
const SIGNATURE_PAD_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('signature_pad'),
);
const RANGE_MODULE_PATH = fileURLToPath(
  new URL('../../domain/downloadInRanges.js', import.meta.url),
);
const SCRIPT_CACHE_CONTROL = 'public, max-age=600';

// The `maxAge` option does not replace the app's default `Cache-Control`.
function serveDirectory(directory, cacheControl) {
  return express.static(directory, {
    redirect: false,
    setHeaders: response => response.set('Cache-Control', cacheControl),
  });
}

/** A script changes with a release under the same name; a font never does. */
export function createAssetRouter() {
  const router = express.Router();
  router.use(
    '/fonts',
    serveDirectory(FONT_DIRECTORY, 'public, max-age=31536000, immutable'),
  );
  router.use(
    '/signature_pad',
    serveDirectory(SIGNATURE_PAD_DIRECTORY, SCRIPT_CACHE_CONTROL),
  );
  router.get('/domain/downloadInRanges.js', (request, response) =>
    response.sendFile(RANGE_MODULE_PATH, {dotfiles: 'allow'}),
  );
  router.use(serveDirectory(SCRIPT_DIRECTORY, SCRIPT_CACHE_CONTROL));
  return router;
}
