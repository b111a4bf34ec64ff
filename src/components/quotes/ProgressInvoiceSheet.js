import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {z} from 'zod/v3';
import {BottomSheet, Button, ErrorNotice} from '~components/common';
import TotalsBand from '~components/documents/editor/TotalsBand';
import {useFormSheet, useSchemaForm} from '~components/form';
import {formatMoney} from '~domain/money/format';
import {calculateRemainingAmount} from '~domain/quotes/billing';
import {
  buildPortionLines,
  findPortionIssue,
} from '~domain/quotes/progressInvoices';
import {portionSchema} from '~domain/schemas/portion';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {createId} from '~utils/createId';
import PortionFields from './PortionFields';
import TotalsPanel from './TotalsPanel';

function createFormSchema(records) {
  const limitSchema = z.any().superRefine((portion, refinement) => {
    const issue = findPortionIssue({...records, portion});
    if (issue) {
      const {field, message} = issue;
      refinement.addIssue({code: 'custom', path: [field], message});
    }
  });
  return portionSchema.pipe(limitSchema);
}

/** Creates a draft for a part of `quote`. `onClosed` receives its id, or null. */
const ProgressInvoiceSheet = ({title, quote, invoices, onClosed}) => {
  const business = useBusiness();
  const offlineReason = useOfflineReason();
  const createInvoice = useOperation('createProgressInvoice', {
    afterReplay: true,
  });
  // One id per sheet, so that a retry after a lost response creates no second draft.
  const [invoiceId] = useState(createId);
  const [isCreated, setIsCreated] = useState(false);
  const records = {quote, invoices, business};
  const schema = createFormSchema(records);
  const form = useSchemaForm(schema, {unit: 'percent', value: null});
  const {sheetProps, closeSheet} = useFormSheet(form.formState.isDirty);
  const portion = useWatch({control: form.control});
  const lineItems = schema.safeParse(portion).success
    ? buildPortionLines({...records, portion})
    : [];

  const {run, isPending, error} = useAsyncAction(
    async values => {
      await createInvoice({quoteId: quote.id, invoiceId, portion: values});
      setIsCreated(true);
      closeSheet();
    },
    {onError: null},
  );

  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      subtitle={`${formatMoney(calculateRemainingAmount(quote, invoices), business)} left to invoice`}
      footer={
        <Button
          label="Create invoice"
          isPending={isPending}
          disabledReason={offlineReason}
          onPress={form.handleSubmit(run)}
        />
      }
      onClosed={() => onClosed(isCreated ? invoiceId : null)}>
      <ErrorNotice error={error} />
      <PortionFields form={form} portion={portion} />
      <TotalsPanel>
        <TotalsBand document={{lineItems, taxRatePct: quote.taxRatePct}} />
      </TotalsPanel>
    </BottomSheet>
  );
};

export default ProgressInvoiceSheet;
