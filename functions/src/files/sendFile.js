import {pipeline} from 'node:stream/promises';
import {OperationError} from '../operations/OperationError.js';
import {readFileRange} from './fileStorage.js';

const UNSATISFIABLE_RANGE = -1;

/** Responds with `file`, or with the single byte range that `request` names. */
export async function sendFile(db, file, request, response) {
  const {byteLength} = file;
  const ranges = request.range(byteLength, {combine: true});
  if (ranges === UNSATISFIABLE_RANGE) {
    response.set('Content-Range', `bytes */${byteLength}`);
    throw new OperationError(
      'invalid-range',
      `Range ${request.get('Range')} is outside byteLength ${byteLength}`,
    );
  }

  const isPartial = ranges?.type === 'bytes' && ranges.length === 1;
  const {start, end} = isPartial ? ranges[0] : {start: 0, end: byteLength - 1};
  if (isPartial) {
    response
      .status(206)
      .set('Content-Range', `bytes ${start}-${end}/${byteLength}`);
  }
  response.attachment(file.fileName).set({
    'Accept-Ranges': 'bytes',
    'Content-Length': end - start + 1,
    'Content-Type': file.contentType,
  });
  await pipeline(readFileRange(db, file, {start, end}), response);
}
