import express from 'express';
import {getPublicUrl} from '../../../domain/documents/kinds.js';
import {reconcileInvoice} from '../../onlinePayments/reconcileInvoice.js';
import {startCheckout} from '../../onlinePayments/startCheckout.js';
import {OperationError} from '../../operations/OperationError.js';
import {createDocumentRouter} from '../createDocumentRouter.js';
import {findByPublicToken} from '../publicTokens.js';
import {renderInvoiceActions} from './renderInvoiceActions.js';

const NOTICE_NAMES = {
  'charge-changed': 'changed',
  'processor-unavailable': 'unavailable',
};

function rethrowUnexpectedError(error) {
  if (!(error instanceof OperationError)) {
    throw error;
  }
}

export function createInvoiceRouter(context) {
  function getNoticeUrl({publicToken}, noticeName) {
    const {serverUrl} = context.config;
    const pageUrl = getPublicUrl({serverUrl, kind: 'invoice', publicToken});
    return `${pageUrl}?notice=${noticeName}#notice`;
  }

  async function handleCheckoutRequest(request, response) {
    const invoice = response.locals.document;
    const expectedTotal = Number(request.body?.expectedTotal);
    try {
      response.redirect(
        303,
        await startCheckout(context, invoice, expectedTotal),
      );
    } catch (error) {
      rethrowUnexpectedError(error);
      const noticeName = NOTICE_NAMES[error.code] ?? 'rejected';
      response.redirect(303, getNoticeUrl(invoice, noticeName));
    }
  }

  async function handleCheckoutReturn(request, response, next) {
    const {publicToken} = request.params;
    const invoice = await findByPublicToken(
      context.db,
      'invoices',
      publicToken,
    );
    if (!invoice) {
      next('router');
      return;
    }
    try {
      await reconcileInvoice(context, invoice);
      response.redirect(303, getNoticeUrl(invoice, 'returned'));
    } catch (error) {
      rethrowUnexpectedError(error);
      response.redirect(303, getNoticeUrl(invoice, 'unconfirmed'));
    }
  }

  const router = express.Router();
  // Outside the document router, which serves no route of a void invoice.
  router.get('/:publicToken/return', handleCheckoutReturn);
  router.use((request, response, next) => {
    response.locals.noticeName = request.query.notice;
    next();
  });
  router.use(
    createDocumentRouter(context, 'invoice', renderInvoiceActions).post(
      '/:publicToken/checkout',
      express.urlencoded(),
      handleCheckoutRequest,
    ),
  );
  return router;
}
