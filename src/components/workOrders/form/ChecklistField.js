import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useFieldArray, useFormState} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button, FieldFrame, IconButton} from '~components/common';
import {TextField} from '~components/form';
import {MAX_CHECKLIST_ITEM_COUNT} from '~domain/limits';
import {CHECKLIST_LIMIT_MESSAGE} from '~domain/schemas/workOrder';
import {SPACING} from '~theme';
import {createId} from '~utils/createId';

const ChecklistField = ({control}) => {
  const name = 'checklist';
  const {fields, insert, remove} = useFieldArray({control, name});
  const error = useFormState({control, name}).errors[name];
  const isFull = fields.length >= MAX_CHECKLIST_ITEM_COUNT;

  const insertItem = index =>
    insert(
      index,
      {id: createId(), text: ''},
      {focusName: `${name}.${index}.text`},
    );

  return (
    <FieldFrame label="Checklist" error={(error?.root ?? error)?.message}>
      {fields.map((field, index) => (
        <TextField
          key={field.id}
          control={control}
          name={`${name}.${index}.text`}
          aria-label={`Task ${index + 1}`}
          placeholder="What needs doing?"
          enterKeyHint="next"
          submitBehavior="submit"
          trailing={
            <IconButton
              icon={X}
              label={`Remove task ${index + 1}`}
              color="textSecondary"
              style={styles.removeButton}
              onPress={() => remove(index)}
            />
          }
          onSubmitEditing={() => !isFull && insertItem(index + 1)}
        />
      ))}
      <Button
        variant="link"
        icon={Plus}
        label="Add a task"
        disabledReason={isFull && CHECKLIST_LIMIT_MESSAGE}
        style={styles.addButton}
        onPress={() => insertItem(fields.length)}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  removeButton: {marginRight: -SPACING.sm},
  addButton: {alignSelf: 'flex-start'},
});

export default ChecklistField;
