import {promisify} from 'node:util';
import express from 'express';
import {MAX_IMAGE_BYTES} from '../../domain/limits.js';
import {authenticateRequest} from '../http/authenticateRequest.js';
import {OperationError} from '../operations/OperationError.js';
import {storeUpload} from './storeUpload.js';

// Cloud Functions reads a body of up to this size before the app runs, and then
// the parser does nothing. On any other server it does the same work.
const parseRawBody = promisify(express.raw({type: '*/*', limit: '32mb'}));

async function readImageBody(request, response) {
  await parseRawBody(request, response);
  const {body} = request;
  // sharp would read a string as a file path.
  if (!Buffer.isBuffer(body)) {
    throw new OperationError(
      'invalid-image',
      `body must be binary, received ${typeof body}`,
    );
  }
  if (body.length > MAX_IMAGE_BYTES) {
    throw new OperationError(
      'file-too-large',
      `body.length ${body.length} exceeds ${MAX_IMAGE_BYTES}`,
      {maxBytes: MAX_IMAGE_BYTES},
    );
  }
  return body;
}

export async function uploadMedia(context, request, response) {
  const user = await authenticateRequest(context, request);
  const url = await storeUpload(context, user, {
    params: {...request.query, ...request.params},
    readImage: () => readImageBody(request, response),
  });
  response.json({url});
}
