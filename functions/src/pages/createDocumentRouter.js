import express from 'express';
import {DOCUMENT_KINDS} from '../../domain/documents/kinds.js';
import {joinDetails} from '../../domain/text.js';
import {readBusinessLogo} from '../files/logos.js';
import {createDocumentPdf} from './createDocumentPdf.js';
import {loadDocumentView} from './loadDocumentView.js';
import {isAwaitingView, markDocumentViewed} from './markDocumentViewed.js';
import {findByPublicToken} from './publicTokens.js';
import {renderDocumentPage} from './renderDocumentPage.js';
import {sendMessagePage} from './sendMessagePage.js';

function createVoidMessage(kind, {number, snapshot, checkout}) {
  const {name, phone, email} = snapshot.business;
  return {
    status: 410,
    title: `${DOCUMENT_KINDS[kind].label} ${number} is void`,
    paragraphs: [
      `${name} cancelled it, so there is nothing to pay on it.`,
      ['paid', 'processing'].includes(checkout?.status) &&
        'Your card payment was already on its way. Please contact them about it.',
      joinDetails(phone, email),
    ].filter(Boolean),
  };
}

/**
 * Returns the routes under `/:publicToken` that quotes and invoices share. A
 * route added to the result finds its document in `response.locals.document`.
 * `renderActions(view, response.locals)` returns the `{headHtml, panelHtml}` of
 * the actions that are specific to `kind`.
 */
export function createDocumentRouter(context, kind, renderActions) {
  const {table} = DOCUMENT_KINDS[kind];
  const router = express.Router();

  router.use('/:publicToken', async (request, response, next) => {
    const {publicToken} = request.params;
    const document = await findByPublicToken(context.db, table, publicToken);
    if (!document) {
      next('router');
      return;
    }
    response.locals.document = document;
    next();
  });

  // Precedes the void check: an email that was already sent loads this logo.
  router.get('/:publicToken/logo', async (request, response, next) => {
    const {businessId, snapshot} = response.locals.document;
    const {logoUrl} = snapshot.business;
    const logo = await readBusinessLogo(context.db, {businessId, logoUrl});
    if (!logo) {
      next('router');
      return;
    }
    response.set({
      'Cache-Control': 'private, max-age=31536000, immutable',
      'Cross-Origin-Resource-Policy': 'cross-origin',
    });
    response.type(logo.contentType).send(logo.data);
  });

  router.use('/:publicToken', (request, response, next) => {
    const {document} = response.locals;
    if (document.status === 'void') {
      sendMessagePage(response, createVoidMessage(kind, document));
      return;
    }
    next();
  });

  router.get('/:publicToken', async (request, response) => {
    const {document, assetUrl, styleNonce} = response.locals;
    const view = await loadDocumentView(context, {
      kind,
      document,
      imageFormat: 'url',
    });
    const shouldReportView = isAwaitingView(document);
    const actions = renderActions(view, response.locals);
    response.send(
      renderDocumentPage(view, {
        assetUrl,
        styleNonce,
        shouldReportView,
        actions,
      }),
    );
  });

  router.get('/:publicToken/pdf', async (request, response) => {
    const {document} = response.locals;
    const {fileName, data} = await createDocumentPdf(context, {kind, document});
    response.attachment(fileName).send(data);
  });

  router.post('/:publicToken/viewed', async (request, response) => {
    const documentId = response.locals.document.id;
    await markDocumentViewed(context, {kind, documentId});
    response.sendStatus(204);
  });

  return router;
}
