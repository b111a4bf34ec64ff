import {BottomSheet, Button} from '~components/common';
import TextField from './TextField';
import {useFormSheet} from './useFormSheet';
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
  const {control, formState, handleSubmit} = useSchemaForm(
    schema.pick({[name]: true}),
    {[name]: initialText},
  );
  const {sheetProps, closeSheet} = useFormSheet(formState.isDirty);

  const saveText = handleSubmit(values => {
    onSave(values[name]);
    closeSheet();
  });

  return (
    <BottomSheet
      {...sheetProps}
      title={title}
      footer={<Button label={submitLabel} onPress={saveText} />}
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
