import {useWatch} from 'react-hook-form';
import {Columns} from '~components/common';
import {NumberField, SelectField, TextField} from '~components/form';
import {CURRENCIES} from '~domain/money/currencies';
import {businessSchema} from '~domain/schemas/business';
import {formatCount} from '~domain/text';
import {getErrorMessage} from '~errors/getErrorMessage';

export const billingFieldsSchema = businessSchema.pick({
  currency: true,
  taxLabel: true,
  taxRatePct: true,
  termsDays: true,
  paymentInstructions: true,
});

const CURRENCY_OPTIONS = Object.entries(CURRENCIES).map(([code, {name}]) => ({
  value: code,
  label: `${name} (${code})`,
}));

function getTermsHint(termsDays) {
  return termsDays > 0
    ? `Clients get ${formatCount(termsDays, 'day')} to pay. Use 0 for due on receipt.`
    : 'With 0 days, an invoice is due on receipt.';
}

const BillingFields = ({control, locale, isCurrencyLocked}) => {
  const termsDays = useWatch({control, name: 'termsDays'});
  return (
    <>
      <SelectField
        control={control}
        name="currency"
        label="Currency"
        options={CURRENCY_OPTIONS}
        isDisabled={isCurrencyLocked}
        hint={
          isCurrencyLocked
            ? getErrorMessage({code: 'currency-locked'})
            : 'You can change it until you send a document.'
        }
      />
      <Columns>
        <TextField control={control} name="taxLabel" label="Tax name" />
        <NumberField
          control={control}
          name="taxRatePct"
          label="Tax rate"
          suffix="%"
          locale={locale}
        />
      </Columns>
      <NumberField
        control={control}
        name="termsDays"
        label="Payment terms"
        suffix="days"
        inputMode="numeric"
        locale={locale}
        hint={getTermsHint(termsDays)}
      />
      <TextField
        control={control}
        name="paymentInstructions"
        label="How to pay you (optional)"
        placeholder="Bank details, or who to make checks out to"
        hint="Printed on unpaid invoices."
        multiline
      />
    </>
  );
};

export default BillingFields;
