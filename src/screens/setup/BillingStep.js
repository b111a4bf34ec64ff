import BillingFields from '~components/business/BillingFields';
import {Button} from '~components/common';
import SetupStep from './SetupStep';

const BillingStep = ({navigation, form, business}) => (
  <SetupStep
    stepIndex={1}
    subtitle={business.name}
    onBack={navigation.goBack}
    heading="How do you bill?"
    description="New quotes and invoices start with these."
    footer={
      <Button
        label="Continue"
        onPress={form.handleSubmit(() => navigation.navigate('SetupDocuments'))}
      />
    }>
    <BillingFields control={form.control} locale={business.locale} />
  </SetupStep>
);

export default BillingStep;
