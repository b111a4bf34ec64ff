import {View} from 'react-native';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import Pressable from './Pressable';
import Text from './Text';

/** One choice of a group. Pass `role="checkbox"` if several can be selected. */
const Chip = ({label, count, isSelected, role = 'radio', ...props}) => {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'onMuted';
  const hasCount = count !== undefined;
  return (
    <Pressable
      role={role}
      aria-label={hasCount ? `${label}, ${count}` : label}
      aria-checked={isSelected}
      style={styles.touchTarget}
      {...props}>
      <View style={[styles.chip, isSelected && styles.selected]}>
        <Text variant="captionMedium" color={color}>
          {label}
        </Text>
        {hasCount && (
          <View style={styles.count}>
            <Text variant="smallMedium" color={color} align="center">
              {count}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  touchTarget: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.compact,
    minHeight: 36,
    paddingHorizontal: SPACING.control,
    borderRadius: RADII.chip,
    backgroundColor: colors.muted,
  },
  selected: {backgroundColor: colors.primary},
  count: {
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.countFill,
  },
}));

export default Chip;
