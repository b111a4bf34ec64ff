import {useState} from 'react';
import {TextInput} from 'react-native';
import {createThemedStyles, SIZES, SPACING, TYPOGRAPHY, useTheme} from '~theme';
import FieldFrame from './FieldFrame';
import InputBox from './InputBox';
import Text from './Text';

/** `suffix` is a unit such as `%`. Other props go to the TextInput. */
const LabeledInput = ({
  label,
  hint,
  error,
  icon,
  suffix,
  trailing,
  onBlur,
  style,
  ...props
}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <InputBox
        icon={icon}
        isFocused={isFocused}
        hasError={Boolean(error)}
        isDisabled={props.readOnly}>
        <TextInput
          aria-label={label}
          accessibilityHint={error || hint || undefined}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          style={[styles.input, props.multiline && styles.multiline, style]}
          onFocus={() => setIsFocused(true)}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...props}
        />
        {suffix ? (
          <Text color="textSecondary" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </InputBox>
    </FieldFrame>
  );
};

const useStyles = createThemedStyles(colors => ({
  // No lineHeight: iOS misaligns a single-line input that has one.
  input: {
    position: 'relative',
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.input,
    padding: 0,
    fontFamily: TYPOGRAPHY.large.fontFamily,
    fontSize: TYPOGRAPHY.large.fontSize,
    includeFontPadding: false,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 96,
    maxHeight: 200,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  suffix: {position: 'relative'},
}));

export default LabeledInput;
