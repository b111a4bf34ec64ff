import {KeyboardController} from 'react-native-keyboard-controller';

const NEXT_KEY_PROPS = {
  enterKeyHint: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

/**
 * Returns the LabeledInput props for the result of `useController`. The return
 * key moves to the next input, unless `props` has `onSubmitEditing`.
 */
export function getInputProps({field, fieldState}, props) {
  const returnKeyProps = props.onSubmitEditing
    ? {enterKeyHint: 'done'}
    : NEXT_KEY_PROPS;
  return {
    ref: field.ref,
    error: fieldState.error?.message,
    onBlur: field.onBlur,
    ...(!props.multiline && returnKeyProps),
    ...props,
  };
}
