import {BottomSheet, Button} from '~components/common';
import {
  DateField,
  ReminderDaysField,
  useFormSheet,
  useSchemaForm,
} from '~components/form';
import {invoiceSchema} from '~domain/schemas/document';
import {useBusiness} from '~hooks/store/useBusiness';

const scheduleSchema = invoiceSchema.pick({dueDate: true, reminderDays: true});

/** `onSave` receives `{dueDate, reminderDays}`. */
const RemindersSheet = ({
  invoice: {dueDate, reminderDays},
  onSave,
  onClosed,
}) => {
  const {locale} = useBusiness();
  const {control, formState, handleSubmit} = useSchemaForm(scheduleSchema, {
    dueDate,
    reminderDays,
  });
  const {isDirty} = formState;
  const {sheetProps, closeSheet} = useFormSheet(isDirty);

  const saveSchedule = handleSubmit(values => {
    if (isDirty) {
      onSave(values);
    }
    closeSheet();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title="Due date and reminders"
      footer={<Button label="Save" onPress={saveSchedule} />}
      onClosed={onClosed}>
      <DateField
        control={control}
        name="dueDate"
        label="Due date"
        locale={locale}
      />
      <ReminderDaysField
        control={control}
        name="reminderDays"
        hint="Emailed in the morning. They stop once the invoice is paid."
      />
    </BottomSheet>
  );
};

export default RemindersSheet;
