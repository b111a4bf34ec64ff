import {useRef, useState} from 'react';
import {ScrollView, StyleSheet, useWindowDimensions, View} from 'react-native';
import {Divider, Pressable, Text} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {RADII, SIZES, SPACING, TYPOGRAPHY} from '~theme';

const MAX_BAR_HEIGHT = 104;
const BAR_WIDTH = 30;
const LABEL_CHARACTER_WIDTH = 7;

/**
 * Lays a labelled button over each bar of the BarChart adapter. `columns` are
 * `{value, valueLabel, label, accessibilityLabel, color, onPress}`. Columns that
 * do not fit scroll, starting at the last.
 */
const ColumnChart = ({columns}) => {
  const {components} = useAdapters();
  const {fontScale} = useWindowDimensions();
  const scrollViewRef = useRef(null);
  const [width, setWidth] = useState(0);

  const columnWidth = Math.max(
    width / columns.length,
    SIZES.touchTarget * fontScale,
    ...columns.map(
      ({valueLabel}) => valueLabel.length * LABEL_CHARACTER_WIDTH * fontScale,
    ),
  );
  const labelHeight = TYPOGRAPHY.small.lineHeight * fontScale + SPACING.xxs;
  const maxValue = Math.max(1, ...columns.map(column => column.value));
  const bars = columns.map(column => ({
    ...column,
    ratio: Math.max(0, column.value) / maxValue,
  }));

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      alwaysBounceHorizontal={false}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onContentSizeChange={() =>
        scrollViewRef.current?.scrollToEnd({animated: false})
      }>
      <View aria-hidden style={[styles.bars, {top: labelHeight}]}>
        <components.BarChart
          bars={bars}
          height={MAX_BAR_HEIGHT}
          barWidth={BAR_WIDTH}
          barRadius={RADII.input}
          gap={columnWidth - BAR_WIDTH}
        />
      </View>
      {bars.map(bar => (
        <Pressable
          key={bar.accessibilityLabel}
          aria-label={bar.accessibilityLabel}
          style={{width: columnWidth}}
          onPress={bar.onPress}>
          <View
            style={{
              height: MAX_BAR_HEIGHT + labelHeight,
              paddingTop: (1 - bar.ratio) * MAX_BAR_HEIGHT,
            }}>
            <Text
              variant="smallMedium"
              color={bar.value < 0 ? 'error' : 'text'}
              align="center"
              numberOfLines={1}>
              {bar.valueLabel}
            </Text>
          </View>
          <Divider />
          <Text
            variant="small"
            color="textSecondary"
            align="center"
            style={styles.label}>
            {bar.label}
          </Text>
        </Pressable>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bars: {position: 'absolute', left: 0, right: 0, pointerEvents: 'none'},
  label: {paddingVertical: SPACING.xs},
});

export default ColumnChart;
