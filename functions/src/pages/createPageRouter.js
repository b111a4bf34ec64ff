import {randomBytes} from 'node:crypto';
import express from 'express';
import * as logger from 'firebase-functions/logger';
import helmet from 'helmet';
import {EXPORT_PATH} from '../../domain/archive/jobs.js';
import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {getHttpStatus} from '../http/handleHttpError.js';
import {CSP_DIRECTIVES} from '../http/securityHeaders.js';
import {createOnboardingRouter} from '../onlinePayments/onboardingPages.js';
import {createAssetRouter} from './createAssetRouter.js';
import {createExportRouter} from './export/createExportRouter.js';
import {createInvoiceRouter} from './invoice/createInvoiceRouter.js';
import {createQuoteRouter} from './quote/createQuoteRouter.js';
import {sendMessagePage} from './sendMessagePage.js';

const ASSET_PATH = '/assets';
const NONCE_BYTES = 16;

const NOT_FOUND_MESSAGE = {
  status: 404,
  title: 'This link doesn’t work',
  paragraphs: [
    'Check that you opened the whole link, or ask the business to send it again.',
  ],
};

const SERVER_ERROR_MESSAGE = {
  status: 500,
  title: 'Something went wrong',
  paragraphs: ['We couldn’t load this page. Reload it in a minute.'],
};

function createPagePolicy({paymentProcessor}) {
  return helmet.contentSecurityPolicy({
    useDefaults: false,
    directives: {
      ...CSP_DIRECTIVES,
      // Browsers apply `form-action` to the redirect that follows a POST too.
      formAction: [
        ...CSP_DIRECTIVES.formAction,
        paymentProcessor.checkoutOrigin,
      ],
      // A page carries its own style sheet, so that one request is enough to draw it.
      styleSrc: [
        (request, response) => `'nonce-${response.locals.styleNonce}'`,
      ],
    },
  });
}

function handlePageError(error, request, response, next) {
  if (response.headersSent) {
    next(error);
  } else if (getHttpStatus(error) < 500) {
    sendMessagePage(response, NOT_FOUND_MESSAGE);
  } else {
    logger.error(`${request.method} request for a client page failed`, error);
    sendMessagePage(response, SERVER_ERROR_MESSAGE);
  }
}

/** Serves the pages that clients open. Answers every path, so mount it last. */
export function createPageRouter(context) {
  const router = express.Router();
  router.use((request, response, next) => {
    response.locals.assetUrl = `${context.config.serverUrl}${ASSET_PATH}`;
    response.locals.styleNonce = randomBytes(NONCE_BYTES).toString('hex');
    next();
  }, createPagePolicy(context));
  router.use(ASSET_PATH, createAssetRouter());
  router.use(DOCUMENT_KINDS.invoice.publicPath, createInvoiceRouter(context));
  router.use(DOCUMENT_KINDS.quote.publicPath, createQuoteRouter(context));
  router.use(createOnboardingRouter());
  router.use(EXPORT_PATH, createExportRouter(context));
  router.use((request, response) =>
    sendMessagePage(response, NOT_FOUND_MESSAGE),
  );
  router.use(handlePageError);
  return router;
}
