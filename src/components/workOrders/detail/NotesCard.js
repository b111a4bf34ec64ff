import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {SectionCard, Stack, Text} from '~components/common';
import {TextEntrySheet} from '~components/form';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {noteSchema} from '~domain/schemas/workOrder';
import {useMember} from '~hooks/members/useMember';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {SPACING} from '~theme';
import {createId} from '~utils/createId';
import AuthorCaption from './AuthorCaption';

const NotesCard = ({workOrder: {id, notes}}) => {
  const member = useMember();
  const {updateRecord} = useRecordWriter();
  const requireSubscription = useSubscriptionGuard();
  const [isAdding, setIsAdding] = useState(false);

  const addNote = text =>
    updateRecord('workOrders', id, {
      newNote: {id: createId(), text, authorId: member.id},
    });

  return (
    <>
      <SectionCard
        title="Notes"
        action={{
          label: 'Add a note',
          onPress: () => requireSubscription(() => setIsAdding(true)),
        }}>
        {notes.length === 0 && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            Gate codes, parts used, anything for next time.
          </Text>
        )}
        {notes.map(note => (
          <Stack key={note.id} gap="xxs" style={styles.note}>
            <Text selectable>{note.text}</Text>
            <AuthorCaption memberId={note.authorId} time={note.createdAt} />
          </Stack>
        ))}
      </SectionCard>
      {isAdding && (
        <TextEntrySheet
          title="Add a note"
          submitLabel="Save note"
          schema={noteSchema}
          name="text"
          label="Note"
          hint="The owner and this job’s crew can read it. The client can’t."
          onSave={addNote}
          onClosed={() => setIsAdding(false)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  note: {paddingVertical: SPACING.md},
});

export default NotesCard;
