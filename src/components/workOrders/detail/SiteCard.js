import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import {StyleSheet} from 'react-native';
import {
  Button,
  Icon,
  IconButton,
  ListRow,
  Row,
  SectionCard,
  StatusBadge,
  Text,
} from '~components/common';
import {useContactActions} from '~hooks/ui/useContactActions';
import {ICON_SIZES, SPACING} from '~theme';
import {splitAddress} from '../splitAddress';
import {useWorkOrderLabels} from '../useWorkOrderLabels';

/** When, for whom and where. `onEdit` makes the booking a button. */
const SiteCard = ({workOrder, onEdit}) => {
  const {clientName, clientPhone, address, status, notes} = workOrder;
  const {time, crew} = useWorkOrderLabels(workOrder);
  const {callPhone, composeText, openDirections} = useContactActions();
  const {street, locality} = splitAddress(address);

  return (
    <SectionCard>
      <ListRow
        title={time}
        subtitle={crew}
        trailing={<StatusBadge status={status} />}
        accessibilityHint={onEdit && 'Changes the time or the crew'}
        onPress={onEdit}
      />
      <ListRow
        title={clientName}
        subtitle={clientPhone}
        trailing={
          clientPhone !== '' && (
            <Row gap="xs">
              <IconButton
                icon={MessageSquare}
                label={`Text ${clientName}`}
                color="link"
                onPress={() => composeText(clientPhone)}
              />
              <IconButton
                icon={Phone}
                label={`Call ${clientName}`}
                color="link"
                onPress={() => callPhone(clientPhone)}
              />
            </Row>
          )
        }
      />
      {address !== '' && (
        <ListRow
          title={street}
          subtitle={locality}
          trailing={
            <Button
              label="Directions"
              icon={Navigation}
              variant="outline"
              isCompact
              style={styles.directionsButton}
              onPress={() => openDirections(address)}
            />
          }
        />
      )}
      {notes.length > 0 && (
        <Row style={styles.note}>
          <Icon icon={StickyNote} size={ICON_SIZES.sm} color="textSecondary" />
          <Text variant="caption" color="onMuted" numberOfLines={2}>
            {notes[0].text}
          </Text>
        </Row>
      )}
    </SectionCard>
  );
};

const styles = StyleSheet.create({
  directionsButton: {maxWidth: '55%'},
  note: {paddingVertical: SPACING.md},
});

export default SiteCard;
