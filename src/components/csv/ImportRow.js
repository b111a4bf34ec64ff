import {StyleSheet} from 'react-native';
import {Card, ListRow, Text} from '~components/common';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {SPACING} from '~theme';

function describeDuplicate({originalRowNumber}, labels) {
  return originalRowNumber
    ? `Same as row ${originalRowNumber}`
    : labels.duplicateReason;
}

/** One row of an import preview. `labels` is an entry of IMPORT_LABELS. */
const ImportRow = ({row, labels, isDuplicate}) => {
  const business = useBusiness();
  const reason = isDuplicate ? describeDuplicate(row, labels) : row.reason;
  const rowProps = row.content
    ? labels.describeContent(row.content, business)
    : {title: joinDetails(...row.cells)};

  return (
    <Card accessible style={styles.card}>
      <Text
        variant="captionMedium"
        color={row.reason ? 'error' : 'textSecondary'}
        numberOfLines={4}>
        {joinDetails(`Row ${row.rowNumber}`, reason)}
      </Text>
      <ListRow {...rowProps} style={styles.content} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {gap: SPACING.xxs, paddingVertical: SPACING.md},
  content: {minHeight: 0, paddingVertical: 0},
});

export default ImportRow;
