import express from 'express';
import {handleHttpError} from '../http/handleHttpError.js';
import {handleProcessorEvent} from './handleProcessorEvent.js';

/** Answers only after the event is applied, so the processor retries a failure. */
export function createWebhookRouter(context) {
  return express.Router().post(
    '/stripe/webhook',
    express.raw({type: 'application/json'}),
    async (request, response) => {
      const event = await context.paymentProcessor.verifyEvent({
        // Cloud Functions parses the body first, and keeps the bytes in `rawBody`.
        rawBody: request.rawBody ?? request.body,
        signature: request.get('Stripe-Signature'),
      });
      await handleProcessorEvent(context, event);
      response.sendStatus(204);
    },
    handleHttpError,
  );
}
