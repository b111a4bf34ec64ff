import {View} from 'react-native';
import {createThemedStyles, ICON_SIZES, RADII, SIZES} from '~theme';
import Icon from './Icon';
import Pressable from './Pressable';

const ICON_COLORS = {plain: 'text', header: 'onHeader', accent: 'onAccent'};

/** `variant` is a key of ICON_COLORS. `label` is read by screen readers. */
const IconButton = ({
  icon,
  label,
  variant = 'plain',
  color = ICON_COLORS[variant],
  hasDot,
  isDisabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      style={[
        styles.button,
        styles[variant],
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}>
      <Icon
        icon={icon}
        size={variant === 'header' ? ICON_SIZES.lg : ICON_SIZES.xl}
        color={color}
      />
      {hasDot && <View style={styles.dot} />}
    </Pressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  header: {
    borderWidth: 1,
    borderColor: colors.headerOutline,
    borderRadius: RADII.pill,
  },
  accent: {backgroundColor: colors.accent, borderRadius: RADII.button},
  disabled: {opacity: 0.4},
  dot: {
    position: 'absolute',
    top: -1,
    right: -1,
    width: 14,
    height: 14,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.header,
    backgroundColor: colors.accent,
  },
}));

export default IconButton;
