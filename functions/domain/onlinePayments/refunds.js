/**
 * Splits each of the processor's `refunds`, oldest first, into `amount` and
 * `feeAmount`. The amounts add up to `paymentAmount` at most.
 */
export function allocateRefunds(refunds, paymentAmount) {
  let remainingAmount = paymentAmount;
  return [...refunds]
    .sort((first, second) => first.refundedAt - second.refundedAt)
    .map(refund => {
      const amount = Math.min(refund.amount, remainingAmount);
      remainingAmount -= amount;
      return {...refund, amount, feeAmount: refund.amount - amount};
    });
}
