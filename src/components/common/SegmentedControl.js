import {View} from 'react-native';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import Pressable from './Pressable';
import Text from './Text';

/** `options` are `{value, label}`. */
const SegmentedControl = ({options, value, onChange}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.touchTarget}
            onPress={() => onChange(option.value)}>
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="captionMedium"
                color={isSelected ? 'onPrimary' : 'onMuted'}
                align="center">
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
};

const TRACK_PADDING = 3;

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    borderRadius: RADII.chip,
    backgroundColor: colors.muted,
  },
  touchTarget: {flexGrow: 1, flexShrink: 1, padding: TRACK_PADDING},
  segment: {
    minHeight: SIZES.touchTarget - 2 * TRACK_PADDING,
    justifyContent: 'center',
    paddingHorizontal: SPACING.card,
    borderRadius: RADII.button,
  },
  selected: {backgroundColor: colors.primary},
}));

export default SegmentedControl;
