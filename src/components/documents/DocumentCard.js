import {StyleSheet} from 'react-native';
import {Card, Row, StatusBadge, Text, UnsyncedMarker} from '~components/common';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {useOpenDocument} from '~hooks/documents/useOpenDocument';
import {useBusiness} from '~hooks/store/useBusiness';
import {useIsUnsynced, useRecord} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';
import {SPACING} from '~theme';
import {describeDocument} from './describeDocument';

/** A quote or an invoice in a list. Pressing it opens the document. */
const DocumentCard = ({kind, document}) => {
  const business = useBusiness();
  const today = useToday();
  const client = useRecord('clients', document.clientId);
  const isUnsynced = useIsUnsynced(DOCUMENT_KINDS[kind].table, document.id);
  const openDocument = useOpenDocument();
  const {status, amount, detail} = describeDocument({
    kind,
    document,
    business,
    today,
  });

  return (
    <Card style={styles.card} onPress={() => openDocument(kind, document.id)}>
      <Row gap="md">
        <Text
          variant="largeMedium"
          color={client ? 'text' : 'textSecondary'}
          numberOfLines={1}
          style={styles.name}>
          {client?.name ?? 'No client yet'}
        </Text>
        <Text variant="largeStrong">{amount}</Text>
      </Row>
      <Row justify="space-between">
        {isUnsynced ? (
          <UnsyncedMarker number={document.number} />
        ) : (
          <Text variant="caption" color="textSecondary">
            {document.number ? `${document.number} · ` : null}
            {status === 'overdue' ? (
              <Text variant="captionMedium" color="error">
                {detail}
              </Text>
            ) : (
              detail
            )}
          </Text>
        )}
        <StatusBadge status={status} />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.xs},
  name: {flex: 1},
});

export default DocumentCard;
