import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import {Keyboard, StyleSheet} from 'react-native';
import {useScrollOnFocus} from '~hooks/ui/useScrollOnFocus';
import {ICON_SIZES, SPACING} from '~theme';
import FieldFrame from './FieldFrame';
import Icon from './Icon';
import InputBox from './InputBox';
import Pressable from './Pressable';
import Text from './Text';

const PLACEHOLDER = 'Choose';

/** Looks like an input, shows `text`, and opens a picker through `onPress`. */
const PickerInput = ({
  label,
  text,
  hint,
  error,
  icon,
  trailingIcon = ChevronDown,
  isDisabled,
  onPress,
  ref,
}) => {
  const frameRef = useScrollOnFocus(ref);

  return (
    <FieldFrame ref={frameRef} label={label} hint={hint} error={error}>
      <Pressable
        aria-label={[label, text || PLACEHOLDER].filter(Boolean).join(', ')}
        disabled={isDisabled}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}>
        <InputBox icon={icon} hasError={Boolean(error)} isDisabled={isDisabled}>
          <Text
            variant="large"
            color={text ? 'text' : 'textSecondary'}
            numberOfLines={2}
            style={styles.text}>
            {text || PLACEHOLDER}
          </Text>
          <Icon
            icon={isDisabled ? Lock : trailingIcon}
            size={ICON_SIZES.md}
            color="textSecondary"
          />
        </InputBox>
      </Pressable>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  // Takes the gap before the icon, so that a date fits half of a 320 pt window.
  text: {flex: 1, minWidth: 0, marginRight: -SPACING.control},
});

export default PickerInput;
