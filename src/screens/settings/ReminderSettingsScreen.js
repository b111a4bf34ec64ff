import {useBusinessForm} from '~components/business/useBusinessForm';
import {Text} from '~components/common';
import {ReminderDaysField} from '~components/form';
import {businessSchema} from '~domain/schemas/business';
import {useBusiness} from '~hooks/store/useBusiness';
import BusinessFormScreen from './BusinessFormScreen';

const schema = businessSchema.pick({reminderDays: true});

const ReminderSettingsScreen = () => {
  const business = useBusiness();
  const form = useBusinessForm(schema, business);
  return (
    <BusinessFormScreen title="Payment reminders" form={form}>
      <Text color="textSecondary">
        We email your client about an unpaid invoice on the morning of these
        days, and stop once it’s paid.
      </Text>
      <ReminderDaysField
        control={form.control}
        name="reminderDays"
        label="Reminders for new invoices"
        hint="You can change them on each invoice."
      />
    </BusinessFormScreen>
  );
};

export default ReminderSettingsScreen;
