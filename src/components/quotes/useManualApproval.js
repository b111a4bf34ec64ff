import {useConfirm} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {getApprovedContent} from '~domain/quotes/approvedContent';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useGetNow} from '~hooks/store/useTime';

/** Returns `approveQuote(quote)`, which asks and then queues the approved content. */
export function useManualApproval() {
  const business = useBusiness();
  const confirm = useConfirm();
  const getNow = useGetNow();
  const {updateRecord} = useRecordWriter();

  return async function approveQuote(quote) {
    const content = getApprovedContent(quote, business);
    const revisionWarning = quote.pendingRevision
      ? ' Your unsent revision isn’t included.'
      : '';
    const isConfirmed = await confirm({
      title: 'Mark this quote approved?',
      message: `Confirm that the client agreed to ${formatMoney(content.total, business)}. An approved quote can’t be changed.${revisionWarning}`,
      confirmLabel: 'Yes, approved',
    });
    if (isConfirmed) {
      updateRecord('quotes', quote.id, {
        ...content,
        status: 'approved',
        approvalMethod: 'manual',
        approvedAt: getNow(),
      });
    }
  };
}
