import {useState} from 'react';
import {useController} from 'react-hook-form';
import {PickerInput} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';

/** Opens the platform's picker, at `getInitialValue()` if the field is empty. */
const DatePickerField = ({
  control,
  name,
  mode,
  formatValue,
  getInitialValue,
  ...props
}) => {
  const {DatePicker} = useAdapters().components;
  const {field, fieldState} = useController({control, name});
  const [pickerValue, setPickerValue] = useState(null);
  const closePicker = () => setPickerValue(null);
  return (
    <>
      <PickerInput
        ref={field.ref}
        text={field.value && formatValue(field.value)}
        error={fieldState.error?.message}
        onPress={() => setPickerValue(field.value || getInitialValue())}
        {...props}
      />
      {pickerValue && (
        <DatePicker
          mode={mode}
          value={pickerValue}
          onConfirm={value => {
            closePicker();
            field.onChange(value);
          }}
          onCancel={closePicker}
        />
      )}
    </>
  );
};

export default DatePickerField;
