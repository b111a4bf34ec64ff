import {StyleSheet, View} from 'react-native';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import Icon from './Icon';

/** The outlined box that text inputs and pickers share. */
const InputBox = ({icon, isFocused, hasError, isDisabled, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.box}>
      <View
        style={[
          styles.outline,
          isFocused && styles.focused,
          hasError && styles.invalid,
          isDisabled && styles.disabled,
        ]}
      />
      {icon && <Icon icon={icon} color="textSecondary" />}
      {children}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.control,
    minHeight: SIZES.input,
    paddingHorizontal: SPACING.md,
  },
  // A separate layer, so that the thicker focus border does not move the text.
  outline: {
    ...StyleSheet.absoluteFill,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADII.input,
    backgroundColor: colors.card,
  },
  focused: {borderWidth: 2, borderColor: colors.primary},
  invalid: {borderColor: colors.error},
  disabled: {borderColor: colors.border, backgroundColor: colors.muted},
}));

export default InputBox;
