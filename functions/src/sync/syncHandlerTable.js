import {applyBusinessOp} from '../businesses/applyBusinessOp.js';
import {applyCatalogItemOp} from '../catalog/applyCatalogItemOp.js';
import {applyMessageOp} from '../chat/applyMessageOp.js';
import {applyClientOp} from '../clients/applyClientOp.js';
import {applyInvoiceOp} from '../invoices/applyInvoiceOp.js';
import {applyPaymentOp} from '../payments/applyPaymentOp.js';
import {applyPhotoOp} from '../photos/applyPhotoOp.js';
import {applyQuoteOp} from '../quotes/applyQuoteOp.js';
import {applyWorkOrderOp} from '../workOrders/applyWorkOrderOp.js';

/**
 * Table name → `{access, handler}`. `handler(context, syncOp)` is idempotent,
 * throws an OperationError to reject the op, and returns the references of the
 * changed records that the caller may read.
 */
export const SYNC_HANDLERS = {
  businesses: {access: 'owner', handler: applyBusinessOp},
  catalogItems: {access: 'owner', handler: applyCatalogItemOp},
  clients: {access: 'owner', handler: applyClientOp},
  invoices: {access: 'owner', handler: applyInvoiceOp},
  messages: {access: 'member', handler: applyMessageOp},
  payments: {access: 'owner', handler: applyPaymentOp},
  photos: {access: 'member', handler: applyPhotoOp},
  quotes: {access: 'owner', handler: applyQuoteOp},
  workOrders: {access: 'member', handler: applyWorkOrderOp},
};
