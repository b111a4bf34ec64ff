import {ActivityIndicator, View} from 'react-native';
import {
  createThemedStyles,
  ICON_SIZES,
  RADII,
  SIZES,
  SPACING,
  useColor,
} from '~theme';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

const CONTENT_COLORS = {
  primary: 'onPrimary',
  outline: 'text',
  danger: 'error',
  link: 'link',
};

function getLabelVariant(isLink, isCompact) {
  if (isLink) {
    return isCompact ? 'captionMedium' : 'bodyMedium';
  }
  return isCompact ? 'bodyStrong' : 'largeStrong';
}

/**
 * `variant` is a key of CONTENT_COLORS. A `disabledReason` disables the button
 * and is shown under its label.
 */
const Button = ({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isPending,
  isDisabled,
  disabledReason,
  style,
  ...props
}) => {
  const styles = useStyles();
  const isLink = variant === 'link';
  const isUnavailable = Boolean(isDisabled || disabledReason);
  const color = useColor(isUnavailable ? 'onMuted' : CONTENT_COLORS[variant]);

  return (
    <Pressable
      aria-label={label}
      aria-busy={isPending}
      accessibilityHint={disabledReason || undefined}
      disabled={isUnavailable || isPending}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isUnavailable && !isLink && styles.unavailable,
        style,
      ]}
      {...props}>
      <View style={styles.content}>
        {isPending && <ActivityIndicator color={color} aria-hidden />}
        {icon && !isPending && (
          <Icon icon={icon} size={ICON_SIZES.md} color={color} />
        )}
        <Text
          variant={getLabelVariant(isLink, isCompact)}
          color={color}
          align="center">
          {label}
        </Text>
      </View>
      {disabledReason ? (
        <Text variant="small" color={color} align="center">
          {disabledReason}
        </Text>
      ) : null}
    </Pressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    minHeight: SIZES.button,
    minWidth: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.button,
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  compact: {minHeight: SIZES.touchTarget, paddingHorizontal: SPACING.md},
  primary: {backgroundColor: colors.primary},
  outline: {borderWidth: 1, borderColor: colors.text},
  danger: {borderWidth: 1, borderColor: colors.error},
  link: {minHeight: SIZES.touchTarget, paddingHorizontal: 0, flexShrink: 1},
  unavailable: {backgroundColor: colors.border, borderColor: colors.border},
}));

export default Button;
