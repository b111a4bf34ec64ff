import {Keyboard} from 'react-native';
import {Text} from '~components/common';
import {TextField} from '~components/form';
import SignatureField from './SignatureField';

/**
 * The signer's name in the field `nameField`, the `signature` and the `statement`
 * that it confirms. Lock the screen's scrolling from `onDrawingChange`.
 */
const SignerFields = ({
  control,
  nameField,
  nameLabel,
  statement,
  onDrawingChange,
}) => (
  <>
    <TextField
      control={control}
      name={nameField}
      label={nameLabel}
      type="name"
      autoComplete="off"
      onSubmitEditing={Keyboard.dismiss}
    />
    <SignatureField
      control={control}
      name="signature"
      onDrawingChange={onDrawingChange}
    />
    <Text color="onMuted">{statement}</Text>
  </>
);

export default SignerFields;
