import {StyleSheet, View} from 'react-native';

const BarChart = ({bars, height, barWidth, barRadius, gap}) => (
  <View style={[styles.chart, {height, gap, paddingHorizontal: gap / 2}]}>
    {bars.map(({ratio, color}, index) => (
      <View
        key={index}
        style={{
          width: barWidth,
          height: ratio * height,
          borderTopLeftRadius: barRadius,
          borderTopRightRadius: barRadius,
          backgroundColor: color,
        }}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chart: {flexDirection: 'row', alignItems: 'flex-end'},
});

export default BarChart;
