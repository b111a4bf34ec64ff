import {getDocumentContent} from '../documents/drafts.js';
import {getTaxRatePct} from '../documents/pricing.js';

/** Returns what the client agrees to. An approval's SyncOp carries these fields. */
export function getApprovedContent(quote, business) {
  return {
    ...getDocumentContent({kind: 'quote', document: quote, business}),
    taxRatePct: getTaxRatePct(quote, business),
  };
}
