import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import {View} from 'react-native';
import {
  Card,
  ListRow,
  Row,
  StatusBadge,
  Text,
  UnsyncedMarker,
} from '~components/common';
import {DOCUMENT_KINDS} from '~domain/documents/kinds';
import {formatMoney} from '~domain/money/format';
import {formatCount, joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {useIsUnsynced} from '~hooks/store/useRecords';
import {createThemedStyles, RADII, SPACING} from '~theme';

function describeContent({lineItems, subtotal, tax}, business) {
  const taxText = tax === 0 ? '' : ` + ${formatMoney(tax, business)} tax`;
  return joinDetails(
    formatCount(lineItems.length, 'item'),
    `${formatMoney(subtotal, business)}${taxText}`,
  );
}

/** The top card of a detail screen: `amount`, then `children`, then the preview row. */
const DocumentSummary = ({
  kind,
  document,
  status,
  label,
  amount,
  caption,
  children,
}) => {
  const styles = useStyles();
  const navigation = useNavigation();
  const business = useBusiness();
  const isUnsynced = useIsUnsynced(DOCUMENT_KINDS[kind].table, document.id);

  return (
    <Card style={styles.card}>
      <View style={styles.band}>
        <Row justify="space-between">
          <Text variant="captionMedium" color="onBandSecondary">
            {label}
          </Text>
          <StatusBadge status={status} />
        </Row>
        <Text variant="title">{formatMoney(amount, business)}</Text>
        <Text variant="caption" color="onBandSecondary">
          {caption}
        </Text>
        {isUnsynced && <UnsyncedMarker color="onBandSecondary" />}
      </View>
      <View style={styles.rows}>
        {children}
        <ListRow
          icon={FileText}
          title="Preview PDF"
          subtitle={describeContent(document, business)}
          onPress={() =>
            navigation.navigate('DocumentPreview', {
              kind,
              documentId: document.id,
            })
          }
        />
      </View>
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {padding: 0},
  band: {
    gap: SPACING.xxs,
    padding: SPACING.card,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
    backgroundColor: colors.band,
  },
  rows: {paddingHorizontal: SPACING.card, paddingVertical: SPACING.xxs},
}));

export default DocumentSummary;
