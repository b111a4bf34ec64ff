import {BottomSheet, Button} from '~components/common';
import {DateField, useFormSheet, useSchemaForm} from '~components/form';
import {dateRangeSchema} from '~domain/reports/dateRanges';
import {useBusiness} from '~hooks/store/useBusiness';

const CustomRangeSheet = ({range, onSubmit, onClosed}) => {
  const {locale} = useBusiness();
  const {control, handleSubmit} = useSchemaForm(dateRangeSchema, range);
  const {sheetProps, closeSheet} = useFormSheet(false);
  const submitRange = handleSubmit(values => {
    onSubmit(values);
    closeSheet();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title="Custom range"
      footer={<Button label="Show report" onPress={submitRange} />}
      onClosed={onClosed}>
      <DateField
        control={control}
        name="startDate"
        label="From"
        locale={locale}
      />
      <DateField control={control} name="endDate" label="To" locale={locale} />
    </BottomSheet>
  );
};

export default CustomRangeSheet;
