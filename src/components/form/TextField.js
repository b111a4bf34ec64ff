import {useController} from 'react-hook-form';
import {LabeledInput} from '~components/common';
import {getInputProps} from './getInputProps';

const INPUT_TYPES = {
  name: {autoCapitalize: 'words', autoComplete: 'name', autoCorrect: false},
  email: {
    inputMode: 'email',
    autoCapitalize: 'none',
    autoComplete: 'email',
    autoCorrect: false,
  },
  phone: {inputMode: 'tel', autoComplete: 'tel'},
  address: {
    autoCapitalize: 'words',
    autoComplete: 'street-address',
    multiline: true,
  },
  reference: {
    autoCapitalize: 'characters',
    autoComplete: 'off',
    autoCorrect: false,
  },
};

/** `type` is a key of INPUT_TYPES, which selects the keyboard and autofill. */
const TextField = ({control, name, type, ...props}) => {
  const controller = useController({control, name});
  return (
    <LabeledInput
      value={controller.field.value ?? ''}
      onChangeText={controller.field.onChange}
      {...getInputProps(controller, {...INPUT_TYPES[type], ...props})}
    />
  );
};

export default TextField;
