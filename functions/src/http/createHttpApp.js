import compression from 'compression';
import express from 'express';
import {createMediaRouter} from '../files/createMediaRouter.js';
import {MEDIA_PATH} from '../files/mediaUrls.js';
import {createWebhookRouter} from '../onlinePayments/createWebhookRouter.js';
import {createPageRouter} from '../pages/createPageRouter.js';
import {handleHttpError} from './handleHttpError.js';
import {SECURITY_MIDDLEWARE} from './securityHeaders.js';

/** Returns the Express app behind the `handleHttpRequest` function. */
export function createHttpApp(context) {
  const app = express();
  app.use(SECURITY_MIDDLEWARE, compression());
  app.use(MEDIA_PATH, createMediaRouter(context), handleHttpError);
  app.use(createWebhookRouter(context));
  app.use(createPageRouter(context));
  return app;
}
