import {useState} from 'react';
import {billingFieldsSchema} from '~components/business/BillingFields';
import {profileFieldsSchema} from '~components/business/ProfileFields';
import {useBusinessForm} from '~components/business/useBusinessForm';
import {useAdapters} from '~context/AdaptersContext';
import {useSession} from '~context/SessionContext';
import {businessSetupSchema} from '~domain/schemas/business';
import BillingStep from '~screens/setup/BillingStep';
import DocumentsStep from '~screens/setup/DocumentsStep';
import {getSetupDefaults} from '~screens/setup/getSetupDefaults';
import ProfileStep from '~screens/setup/ProfileStep';
import {SCREEN_OPTIONS, Stack} from './navigators';

const profileStepSchema = profileFieldsSchema.merge(
  businessSetupSchema.pick({ownerName: true}),
);
const documentsStepSchema = businessSetupSchema.pick({
  template: true,
  invoicePrefix: true,
});

/** Owns the form of each step, so that going back loses no input. */
const SetupNavigator = () => {
  const {device} = useAdapters();
  const {user} = useSession();
  const [defaults] = useState(() =>
    getSetupDefaults({
      email: user.email,
      regionalSettings: device.getRegionalSettings(),
    }),
  );
  const profileForm = useBusinessForm(profileStepSchema, defaults);
  const billingForm = useBusinessForm(billingFieldsSchema, defaults);
  const documentsForm = useBusinessForm(documentsStepSchema, defaults);
  const business = {
    ...defaults,
    ...profileForm.watch(),
    ...billingForm.watch(),
  };

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="SetupProfile">
        {props => <ProfileStep {...props} form={profileForm} />}
      </Stack.Screen>
      <Stack.Screen name="SetupBilling">
        {props => (
          <BillingStep {...props} form={billingForm} business={business} />
        )}
      </Stack.Screen>
      <Stack.Screen name="SetupDocuments">
        {props => (
          <DocumentsStep {...props} form={documentsForm} business={business} />
        )}
      </Stack.Screen>
    </Stack.Navigator>
  );
};

export default SetupNavigator;
