import * as logger from 'firebase-functions/logger';
import {OperationError} from '../operations/OperationError.js';

const STATUS_BY_CODE = {
  'invalid-input': 400,
  unauthenticated: 401,
  'not-a-member': 403,
  'owner-only': 403,
  'subscription-inactive': 403,
  'not-found': 404,
  'file-too-large': 413,
  'invalid-image': 415,
  'invalid-range': 416,
  'processor-unavailable': 503,
};

/** Every other OperationError is a conflict with the state of a record. */
const DEFAULT_OPERATION_STATUS = 409;

export function getHttpStatus(error) {
  if (error instanceof OperationError) {
    return STATUS_BY_CODE[error.code] ?? DEFAULT_OPERATION_STATUS;
  }
  // Express sets `status` on the error of a malformed URL or body.
  return error.status >= 400 && error.status < 500 ? error.status : 500;
}

/** Responds with `{code, details}`, as a callable's error does. */
export function handleHttpError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
    return;
  }

  response.status(getHttpStatus(error));
  if (error instanceof OperationError) {
    response.json({code: error.code, details: error.details});
  } else if (response.statusCode < 500) {
    response.json({code: 'bad-request', details: {}});
  } else {
    // The URL is not logged, because it can contain a `publicToken`.
    logger.error(`${request.method} request failed`, error);
    response.json({code: 'internal', details: {}});
  }
}
