import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {View} from 'react-native';
import {Icon, Pressable, Text} from '~components/common';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, ICON_SIZES, SPACING} from '~theme';
import {describeLineItem} from '../describeLineItem';
import {ReorderHandle} from './Reorder';

/** Each text has one line, because dragging needs rows of equal height. */
const LineItemRow = ({lineItem, index, hasTax, onPress}) => {
  const styles = useStyles();
  const business = useBusiness();
  const {detail, amount} = describeLineItem(lineItem, {business, hasTax});

  return (
    <View style={styles.row}>
      <View style={styles.divider} />
      <ReorderHandle index={index} />
      <Pressable
        disabled={!business.subscriptionActive}
        style={styles.content}
        onPress={onPress}>
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={1}>
            {lineItem.description}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        <Text variant="bodyStrong" numberOfLines={1}>
          {amount}
        </Text>
        <Icon icon={ChevronRight} size={ICON_SIZES.md} color="textSecondary" />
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
  texts: {flex: 1, marginRight: SPACING.sm},
}));

export default LineItemRow;
