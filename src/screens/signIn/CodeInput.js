import {OtpInput} from 'react-native-otp-entry';
import {CODE_LENGTH} from '~domain/schemas/signIn';
import {
  createThemedStyles,
  MAX_BAR_FONT_SCALE,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useColor,
} from '~theme';

const CodeInput = props => {
  const styles = useStyles();
  const focusColor = useColor('primary');

  return (
    <OtpInput
      numberOfDigits={CODE_LENGTH}
      type="numeric"
      focusColor={focusColor}
      textInputProps={{'aria-label': 'Six-digit code'}}
      textProps={{maxFontSizeMultiplier: MAX_BAR_FONT_SCALE}}
      theme={styles}
      {...props}
    />
  );
};

const useStyles = createThemedStyles(colors => ({
  containerStyle: {gap: SPACING.sm},
  pinCodeContainerStyle: {
    flex: 1,
    height: SIZES.input,
    borderRadius: RADII.input,
    borderColor: colors.inputOutline,
  },
  focusedPinCodeContainerStyle: {borderWidth: 2},
  pinCodeTextStyle: {...TYPOGRAPHY.title, color: colors.text},
  focusStickStyle: {height: 22},
}));

export default CodeInput;
