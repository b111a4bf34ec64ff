import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import {useController} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {
  Button,
  FieldFrame,
  Icon,
  IconButton,
  ListRow,
  SectionCard,
} from '~components/common';
import {MAX_REMINDER_COUNT} from '~domain/limits';
import {formatReminderOffset} from '~domain/reminders/format';
import {useScrollOnFocus} from '~hooks/ui/useScrollOnFocus';
import {SPACING} from '~theme';
import SelectSheet from './SelectSheet';

const OFFERED_OFFSETS = [
  -14, -7, -5, -3, -2, -1, 0, 1, 2, 3, 5, 7, 10, 14, 21, 30, 45, 60, 90,
];

/** Holds sorted day offsets from the due date. */
const ReminderDaysField = ({control, name, label = 'Reminders', hint}) => {
  const {field, fieldState} = useController({control, name});
  const frameRef = useScrollOnFocus(field.ref);
  const [isAdding, setIsAdding] = useState(false);
  const offsets = field.value;
  const options = OFFERED_OFFSETS.filter(
    offset => !offsets.includes(offset),
  ).map(offset => ({value: offset, label: formatReminderOffset(offset)}));

  return (
    <FieldFrame
      ref={frameRef}
      label={label}
      hint={hint}
      error={fieldState.error?.message}>
      <SectionCard>
        {offsets.length === 0 && (
          <ListRow
            leading={<Icon icon={BellOff} color="textSecondary" />}
            title="No reminders"
          />
        )}
        {offsets.map(offset => (
          <ListRow
            key={offset}
            leading={<Icon icon={Bell} color="textSecondary" />}
            title={formatReminderOffset(offset)}
            trailing={
              <IconButton
                icon={X}
                label={`Remove reminder: ${formatReminderOffset(offset)}`}
                color="textSecondary"
                onPress={() =>
                  field.onChange(offsets.filter(other => other !== offset))
                }
              />
            }
            style={styles.reminder}
          />
        ))}
        <Button
          variant="link"
          icon={Plus}
          label="Add a reminder"
          disabledReason={
            offsets.length >= MAX_REMINDER_COUNT &&
            `You can have up to ${MAX_REMINDER_COUNT} reminders`
          }
          onPress={() => setIsAdding(true)}
        />
      </SectionCard>
      <SelectSheet
        isVisible={isAdding}
        title="Remind the client"
        options={options}
        onChange={offset =>
          field.onChange([...offsets, offset].sort((a, b) => a - b))
        }
        onClose={() => setIsAdding(false)}
      />
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  reminder: {paddingVertical: 0, marginRight: -SPACING.sm},
});

export default ReminderDaysField;
