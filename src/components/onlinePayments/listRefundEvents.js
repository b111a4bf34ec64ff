import Undo2 from 'lucide-react-native/icons/undo-2';
import {formatMoney} from '~domain/money/format';

/** Returns an ActivityCard event for each refund of a payment. */
export function listRefundEvents({refunds = []}, business) {
  return refunds.map(({id, amount, feeAmount, refundedAt}) => ({
    key: id,
    time: refundedAt,
    icon: Undo2,
    tone: 'orange',
    title: `Refund of ${formatMoney(amount + feeAmount, business)}`,
    detail: 'Made in Stripe',
  }));
}
