import {View} from 'react-native';
import {Icon, Pressable, Text} from '~components/common';
import {
  createThemedStyles,
  ICON_SIZES,
  MAX_BAR_FONT_SCALE,
  RADII,
  SPACING,
} from '~theme';

const MAX_BADGE_COUNT = 99;

const TabButton = ({label, icon, badgeCount, isActive, onPress}) => {
  const styles = useStyles();
  const color = isActive ? 'link' : 'textSecondary';
  return (
    <Pressable
      role="tab"
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      aria-selected={isActive}
      style={styles.tab}
      onPress={onPress}>
      {isActive && <View style={styles.indicator} />}
      <View>
        <Icon icon={icon} size={ICON_SIZES.xl} color={color} />
        {badgeCount > 0 && (
          <View style={styles.badge}>
            <Text
              variant="smallStrong"
              color="onAccent"
              align="center"
              allowFontScaling={false}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant={isActive ? 'smallStrong' : 'smallMedium'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
        {label}
      </Text>
    </Pressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingTop: 11,
    paddingBottom: SPACING.sm,
  },
  indicator: {
    position: 'absolute',
    top: 0,
    width: 46,
    height: 3,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabIndicator,
  },
  badge: {
    position: 'absolute',
    top: -5,
    left: 13,
    width: 20,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));

export default TabButton;
