import BillingFields, {
  billingFieldsSchema,
} from '~components/business/BillingFields';
import {useBusinessForm} from '~components/business/useBusinessForm';
import {Text} from '~components/common';
import {TextField} from '~components/form';
import {businessSchema} from '~domain/schemas/business';
import {useBusiness} from '~hooks/store/useBusiness';
import BusinessFormScreen from './BusinessFormScreen';

const schema = billingFieldsSchema.merge(
  businessSchema.pick({taxNumber: true, termsText: true}),
);

const BillingSettingsScreen = () => {
  const business = useBusiness();
  const form = useBusinessForm(schema, business);
  return (
    <BusinessFormScreen title="Tax and terms" form={form}>
      <Text color="textSecondary">
        Documents you’ve already sent won’t change.
      </Text>
      <BillingFields
        control={form.control}
        locale={business.locale}
        isCurrencyLocked={business.currencyLocked}
      />
      <TextField
        control={form.control}
        name="taxNumber"
        label="Tax or license number (optional)"
        type="reference"
      />
      <TextField
        control={form.control}
        name="termsText"
        label="Terms and conditions (optional)"
        placeholder="Warranty, cancellation or late payment terms"
        hint="Printed on quotes and invoices."
        multiline
      />
    </BusinessFormScreen>
  );
};

export default BillingSettingsScreen;
