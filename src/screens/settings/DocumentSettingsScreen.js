import TemplateField from '~components/business/TemplateField';
import {useBusinessForm} from '~components/business/useBusinessForm';
import {NumberField, TextField} from '~components/form';
import {businessSchema} from '~domain/schemas/business';
import {nextNumberSchema} from '~domain/schemas/nextNumber';
import {useBusiness} from '~hooks/store/useBusiness';
import BusinessFormScreen from './BusinessFormScreen';

const schema = businessSchema
  .pick({template: true, invoicePrefix: true})
  .merge(nextNumberSchema);

const DocumentSettingsScreen = () => {
  const business = useBusiness();
  const form = useBusinessForm(schema, business);
  return (
    <BusinessFormScreen title="Template and numbers" form={form}>
      <TemplateField control={form.control} business={business} />
      <TextField
        control={form.control}
        name="invoicePrefix"
        label="Invoice prefix"
        type="reference"
      />
      <NumberField
        control={form.control}
        name="nextNumber"
        label="Next invoice number"
        inputMode="numeric"
        locale={business.locale}
        hint="Raise it to carry on from your old invoices. It can’t be lowered again."
      />
    </BusinessFormScreen>
  );
};

export default DocumentSettingsScreen;
