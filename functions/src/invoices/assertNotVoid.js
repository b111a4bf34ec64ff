import {OperationError} from '../operations/OperationError.js';

export function assertNotVoid(invoice) {
  if (invoice.status === 'void') {
    throw new OperationError('invoice-void', `invoiceId ${invoice.id} is void`);
  }
}
