import {StyleSheet, View} from 'react-native';
import {SIZES, SPACING} from '~theme';
import Pressable from './Pressable';
import SelectionMark from './SelectionMark';
import Text from './Text';

const Checkbox = ({label, description, value, isDisabled, onChange}) => (
  <Pressable
    role="checkbox"
    aria-label={label}
    aria-checked={value}
    accessibilityHint={description}
    disabled={isDisabled}
    style={styles.row}
    onPress={() => onChange(!value)}>
    <SelectionMark isSelected={value} />
    <View style={styles.texts}>
      <Text variant="bodyMedium" color={isDisabled ? 'textSecondary' : 'text'}>
        {label}
      </Text>
      {description ? (
        <Text variant="caption" color="textSecondary">
          {description}
        </Text>
      ) : null}
    </View>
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
  texts: {flex: 1},
});

export default Checkbox;
