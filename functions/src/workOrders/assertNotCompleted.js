import {OperationError} from '../operations/OperationError.js';

export function assertNotCompleted(workOrder) {
  if (workOrder.status === 'completed') {
    throw new OperationError(
      'work-order-completed',
      `workOrderId ${workOrder.id} has status completed`,
    );
  }
}
