import {useState} from 'react';
import ClosedYearNotice from '~components/archive/ClosedYearNotice';
import {BottomSheet, Button, Columns, useConfirm} from '~components/common';
import {
  AmountField,
  DateField,
  TextField,
  useFormSheet,
  useSchemaForm,
} from '~components/form';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {createPaymentFormSchema, getPaidAt} from '~domain/invoices/paymentForm';
import {getBalanceDue} from '~domain/invoices/status';
import {formatMoney} from '~domain/money/format';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {useGetNow, useToday} from '~hooks/store/useTime';
import {createId} from '~utils/createId';
import {showToast} from '~utils/toast';
import PaymentMethodField from './PaymentMethodField';

/** Queues a manual payment, which on a draft is a deposit. */
const RecordPaymentSheet = ({invoice, onClosed}) => {
  const business = useBusiness();
  const today = useToday();
  const getNow = useGetNow();
  const confirm = useConfirm();
  const {createRecord} = useRecordWriter();
  // One id per sheet, so that a second press while it closes records nothing more.
  const [paymentId] = useState(createId);
  const isDeposit = invoice.status === 'draft';
  const balanceDue = getBalanceDue({
    ...invoice,
    ...calculateDocumentTotals(invoice, business),
  });
  const {control, formState, handleSubmit} = useSchemaForm(
    createPaymentFormSchema(today),
    {
      amount: isDeposit || balanceDue === 0 ? null : balanceDue,
      method: 'cash',
      date: today,
      note: '',
    },
  );
  const {sheetProps, closeSheet} = useFormSheet(formState.isDirty);

  const confirmOverpayment = amount =>
    confirm({
      title: 'Record more than the balance?',
      message: `This is ${formatMoney(amount - balanceDue, business)} more than the ${formatMoney(balanceDue, business)} due. The invoice will show as overpaid.`,
      confirmLabel: 'Record anyway',
    });

  const savePayment = handleSubmit(async ({date, ...values}) => {
    if (
      values.amount > balanceDue &&
      !(await confirmOverpayment(values.amount))
    ) {
      return;
    }
    const paidAt = getPaidAt(date, {
      now: getNow(),
      today,
      timeZone: business.timeZone,
    });
    createRecord(
      'payments',
      {...values, invoiceId: invoice.id, paidAt},
      paymentId,
    );
    showToast(`${formatMoney(values.amount, business)} recorded`);
    closeSheet();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={isDeposit ? 'Deposit received' : 'Record payment'}
      subtitle={`${formatMoney(balanceDue, business)} due`}
      footer={
        <Button
          label={isDeposit ? 'Save deposit' : 'Save payment'}
          onPress={savePayment}
        />
      }
      onClosed={onClosed}>
      <Columns>
        <AmountField
          control={control}
          name="amount"
          label="Amount"
          currency={business.currency}
          locale={business.locale}
          autoFocus={isDeposit}
        />
        <DateField
          control={control}
          name="date"
          label="Paid on"
          locale={business.locale}
        />
      </Columns>
      <ClosedYearNotice control={control} name="date" />
      <PaymentMethodField control={control} name="method" />
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="Check number or reference"
        onSubmitEditing={savePayment}
      />
    </BottomSheet>
  );
};

export default RecordPaymentSheet;
