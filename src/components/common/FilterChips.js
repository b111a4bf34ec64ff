import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '~theme';
import Chip from './Chip';

/** `options` are `{value, label, count}`. The row scrolls across the gutter. */
const FilterChips = ({options, value, onChange}) => (
  <ScrollView
    horizontal
    role="radiogroup"
    showsHorizontalScrollIndicator={false}
    keyboardShouldPersistTaps="handled"
    style={styles.scrollView}
    contentContainerStyle={styles.content}>
    {options.map(option => (
      <Chip
        key={option.value}
        label={option.label}
        count={option.count}
        isSelected={option.value === value}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter},
  content: {gap: 6, paddingHorizontal: SPACING.gutter},
});

export default FilterChips;
