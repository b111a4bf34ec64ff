import {useState} from 'react';
import {useController} from 'react-hook-form';
import {LabeledInput} from '~components/common';
import {getInputProps} from './getInputProps';

/**
 * Holds a number in the form: null when the text is empty, NaN when
 * `parseText` rejects it. The typed text stays until the value is set elsewhere.
 */
const ParsedNumberField = ({
  control,
  name,
  parseText,
  formatValue,
  ...props
}) => {
  const controller = useController({control, name});
  const {value, onChange} = controller.field;
  const [typedInput, setTypedInput] = useState(null);
  const isTyped = typedInput !== null && Object.is(typedInput.value, value);
  const formattedValue = Number.isFinite(value) ? formatValue(value) : '';

  const handleChangeText = text => {
    const parsedValue = text.trim() === '' ? null : (parseText(text) ?? NaN);
    setTypedInput({text, value: parsedValue});
    onChange(parsedValue);
  };

  return (
    <LabeledInput
      inputMode="decimal"
      selectTextOnFocus
      value={isTyped ? typedInput.text : formattedValue}
      onChangeText={handleChangeText}
      {...getInputProps(controller, props)}
    />
  );
};

export default ParsedNumberField;
