import {useController} from 'react-hook-form';
import {StyleSheet, View} from 'react-native';
import {Chip, FieldFrame} from '~components/common';
import {useMember} from '~hooks/members/useMember';
import {useGetMemberName, useMembers} from '~hooks/members/useMembers';
import {SPACING} from '~theme';

const AssigneesField = ({control}) => {
  const {field, fieldState, formState} = useController({
    control,
    name: 'assigneeIds',
  });
  const member = useMember();
  const {activeMembers} = useMembers();
  const getMemberName = useGetMemberName();
  // A deactivated assignee is listed too, so that the owner can remove them.
  const memberIds = new Set([
    ...activeMembers.map(({id}) => id),
    ...formState.defaultValues.assigneeIds,
  ]);

  const toggleAssignee = memberId =>
    field.onChange(
      field.value.includes(memberId)
        ? field.value.filter(id => id !== memberId)
        : [...field.value, memberId],
    );

  return (
    <FieldFrame
      label="Crew"
      hint={field.value.length === 0 && 'You can also assign someone later.'}
      error={fieldState.error?.message}>
      <View style={styles.chips}>
        {[...memberIds].map(id => (
          <Chip
            key={id}
            role="checkbox"
            label={`${getMemberName(id)}${id === member.id ? ' (you)' : ''}`}
            isSelected={field.value.includes(id)}
            onPress={() => toggleAssignee(id)}
          />
        ))}
      </View>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm},
});

export default AssigneesField;
