import {useState} from 'react';
import {BottomSheet, Button} from '~components/common';
import TextField from './TextField';
import {useConfirmDiscard} from './useDiscardGuard';
import {useSchemaForm} from './useSchemaForm';

/**
 * Edits the field `name` of `schema`. The sheet opens when it is mounted;
 * unmount it in `onClosed`. Other props go to the TextField.
 */
const TextEntrySheet = ({
  title,
  submitLabel,
  schema,
  name,
  initialText = '',
  onSave,
  onClosed,
  ...fieldProps
}) => {
  const confirmDiscard = useConfirmDiscard();
  const [isVisible, setIsVisible] = useState(true);
  const {control, formState, handleSubmit} = useSchemaForm(
    schema.pick({[name]: true}),
    {[name]: initialText},
  );
  const {isDirty} = formState;

  const saveText = handleSubmit(values => {
    onSave(values[name]);
    setIsVisible(false);
  });
  const closeSheet = async () =>
    setIsVisible(isDirty && !(await confirmDiscard()));

  return (
    <BottomSheet
      title={title}
      isVisible={isVisible}
      footer={<Button label={submitLabel} onPress={saveText} />}
      onClose={closeSheet}
      onClosed={onClosed}>
      <TextField
        autoFocus
        multiline
        control={control}
        name={name}
        {...fieldProps}
      />
    </BottomSheet>
  );
};

export default TextEntrySheet;
