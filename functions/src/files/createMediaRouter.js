import express from 'express';
import {THUMBNAIL_SUFFIX} from '../../domain/thumbnails.js';
import {downloadMedia, downloadThumbnail} from './downloadMedia.js';
import {uploadMedia} from './uploadMedia.js';

// The web app has its own origin. Allowing every origin is safe, because the
// credential is a header that a browser never adds by itself.
function allowCrossOrigin(request, response, next) {
  response.set({
    'Access-Control-Allow-Origin': '*',
    'Access-Control-Allow-Methods': 'GET, PUT',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type, Range',
    'Access-Control-Expose-Headers': 'Content-Disposition, Content-Range',
  });
  next();
}

export function createMediaRouter(context) {
  const router = express.Router();
  router.use(allowCrossOrigin);
  router.get(`/:fileId${THUMBNAIL_SUFFIX}`, (request, response) =>
    downloadThumbnail(context, request, response),
  );
  router.get('/:fileId', (request, response) =>
    downloadMedia(context, request, response),
  );
  router.put('/:fileId', (request, response) =>
    uploadMedia(context, request, response),
  );
  return router;
}
