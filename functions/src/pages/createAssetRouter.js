import {fileURLToPath} from 'node:url';
import express from 'express';
import {FONT_DIRECTORY} from './fonts.js';

const SCRIPT_DIRECTORY = fileURLToPath(new URL('assets', import.meta.url));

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
  router.use(serveDirectory(SCRIPT_DIRECTORY, 'public, max-age=600'));
  return router;
}
