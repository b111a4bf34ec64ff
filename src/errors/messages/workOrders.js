export const WORK_ORDER_ERROR_MESSAGES = {
  'not-assigned': 'This job is no longer assigned to you.',
  'work-order-completed': 'This job has already been signed off.',
};
