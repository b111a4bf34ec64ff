import {shallowEqual, useSelector} from 'react-redux';
import {selectRecord} from '~redux/selectors/records';

/** Includes queued and reversed payments. Reads by id, never the whole table. */
export function useInvoicePayments({id, paymentIds = []}) {
  return useSelector(
    state =>
      paymentIds
        .map(paymentId => selectRecord(state, 'payments', paymentId))
        .filter(payment => payment?.invoiceId === id),
    shallowEqual,
  );
}
