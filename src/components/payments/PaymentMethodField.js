import {useController} from 'react-hook-form';
import {FieldFrame, FilterChips} from '~components/common';
import {
  MANUAL_PAYMENT_METHODS,
  PAYMENT_METHOD_LABELS,
} from '~domain/schemas/payment';

const METHOD_OPTIONS = MANUAL_PAYMENT_METHODS.map(value => ({
  value,
  label: PAYMENT_METHOD_LABELS[value],
}));

const PaymentMethodField = ({control, name}) => {
  const {field} = useController({control, name});

  return (
    <FieldFrame label="Paid by">
      <FilterChips
        options={METHOD_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
};

export default PaymentMethodField;
