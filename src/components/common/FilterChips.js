import {useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SPACING} from '~theme';
import Chip from './Chip';

// Keeps the chip before the selected one in view.
const SELECTED_CHIP_INSET = 120;

/**
 * `options` are `{value, label, count}`. The row scrolls across the gutter, and
 * to the selected chip.
 */
const FilterChips = ({options, value, onChange}) => {
  const scrollViewRef = useRef(null);
  const [chipOffsets, setChipOffsets] = useState({});
  const selectedOffset = chipOffsets[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current.scrollTo({
      x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET),
    });
  }, [selectedOffset]);

  return (
    <ScrollView
      ref={scrollViewRef}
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
          onLayout={({nativeEvent: {layout}}) =>
            setChipOffsets(offsets => ({...offsets, [option.value]: layout.x}))
          }
          onPress={() => onChange(option.value)}
        />
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scrollView: {flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.gutter},
  content: {gap: SPACING.compact, paddingHorizontal: SPACING.gutter},
});

export default FilterChips;
