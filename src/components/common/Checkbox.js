import {StyleSheet} from 'react-native';
import {SIZES, SPACING} from '~theme';
import ControlLabel from './ControlLabel';
import Pressable from './Pressable';
import SelectionMark from './SelectionMark';

const Checkbox = ({label, value, isDisabled, onChange}) => (
  <Pressable
    role="checkbox"
    aria-label={label}
    aria-checked={value}

    disabled={isDisabled}
    style={styles.row}
    onPress={() => onChange(!value)}>
    <SelectionMark isSelected={value} />
    <ControlLabel
      label={label}

      isDisabled={isDisabled}
    />
  </Pressable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.touchTarget,
    paddingVertical: SPACING.md,
  },
});

export default Checkbox;
