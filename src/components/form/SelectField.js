import {useState} from 'react';
import {useController} from 'react-hook-form';
import {PickerInput} from '~components/common';
import SelectSheet from './SelectSheet';

/** `options` are `{value, label, description}`. */
const SelectField = ({control, name, label, options, ...props}) => {
  const {field, fieldState} = useController({control, name});
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerInput
        ref={field.ref}
        label={label}
        text={options.find(option => option.value === field.value)?.label}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...props}
      />
      <SelectSheet
        isVisible={isOpen}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
};

export default SelectField;
