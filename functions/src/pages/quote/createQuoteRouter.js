import express from 'express';
import {z} from 'zod/v3';
import {MAX_MESSAGE_LENGTH} from '../../../domain/limits.js';
import {createRequiredTextSchema} from '../../../domain/schemas/fields.js';
import {
  signatureSchema,
  signerNameSchema,
} from '../../../domain/schemas/signature.js';
import {handleHttpError} from '../../http/handleHttpError.js';
import {parseInput} from '../../operations/parseInput.js';
import {approveQuote} from '../../quotes/approveQuote.js';
import {declineQuote} from '../../quotes/declineQuote.js';
import {createDocumentRouter} from '../createDocumentRouter.js';
import {
  EMPTY_REASON_MESSAGE,
  renderQuoteActions,
} from './renderQuoteActions.js';

/** `revision` is the one that the client's page displays. */
const replySchema = z.object({revision: z.coerce.number().int()});

const REPLIES = {
  approve: {
    schema: replySchema.extend({
      name: signerNameSchema,
      signature: signatureSchema,
    }),
    handler: approveQuote,
  },
  decline: {
    schema: replySchema.extend({
      reason: createRequiredTextSchema(
        MAX_MESSAGE_LENGTH,
        EMPTY_REASON_MESSAGE,
      ),
    }),
    handler: declineQuote,
  },
};

// Above the signature limit, so that the schema's message names that limit.
const parseJsonBody = express.json({limit: '2mb'});

export function createQuoteRouter(context) {
  const router = createDocumentRouter(context, 'quote', renderQuoteActions);
  for (const [path, {schema, handler}] of Object.entries(REPLIES)) {
    router.post(
      `/:publicToken/${path}`,
      parseJsonBody,
      async (request, response) => {
        const quoteId = response.locals.document.id;
        await handler(context, {...parseInput(schema, request.body), quoteId});
        response.sendStatus(204);
      },
      handleHttpError,
    );
  }
  return router;
}
