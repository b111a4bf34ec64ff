import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {Icon, Pressable, Text} from '~components/common';
import {isDiscount} from '~domain/documents/lineItems';
import {formatMoney, formatQuantity} from '~domain/money/format';
import {calculateLineTotal} from '~domain/money/totals';
import {joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/useBusiness';
import {createThemedStyles, SPACING} from '~theme';
import {ReorderHandle} from './Reorder';

function describeLineItem(lineItem, {business, hasTax}) {
  const {qty, unitPrice, taxable} = lineItem;
  if (isDiscount(lineItem) && qty === 1) {
    return joinDetails(
      'Discount',
      hasTax && (taxable ? 'Before tax' : 'After tax'),
    );
  }
  return joinDetails(
    `${formatQuantity(qty, business)} × ${formatMoney(unitPrice, business)}`,
    hasTax && (taxable ? 'Taxable' : 'No tax'),
  );
}

/** Each text has one line, because dragging needs rows of equal height. */
const LineItemRow = ({lineItem, index, hasTax, onPress}) => {
  const styles = useStyles();
  const business = useBusiness();

  return (
    <View style={styles.row}>
      <View style={styles.divider} />
      <ReorderHandle index={index} />
      <Pressable style={styles.content} onPress={onPress}>
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {lineItem.description}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {describeLineItem(lineItem, {business, hasTax})}
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={1}>
          {formatMoney(calculateLineTotal(lineItem), business)}
        </Text>
        <Icon icon={ChevronRight} size={18} color="textSecondary" />
      </Pressable>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row'},
  divider: {
    position: 'absolute',
    left: SPACING.card,
    right: SPACING.card,
    height: 1,
    backgroundColor: colors.border,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.md,
    paddingRight: SPACING.sm,
  },
  texts: {flex: 1},
}));

export default LineItemRow;
