import {View} from 'react-native';
import {BarChart as GiftedBarChart} from 'react-native-gifted-charts';

/** The library draws its baseline this far above `height` plus `yAxisExtraHeight`. */
const BASELINE_OFFSET = 10;

const BarChart = ({bars, height, barWidth, barRadius, gap}) => (
  <View style={{height}}>
    <GiftedBarChart
      data={bars.map(({ratio, color}) => ({
        value: ratio * height,
        frontColor: color,
      }))}
      maxValue={height}
      height={height}
      width={bars.length * (barWidth + gap)}
      barWidth={barWidth}
      barBorderTopLeftRadius={barRadius}
      barBorderTopRightRadius={barRadius}
      spacing={gap}
      initialSpacing={gap / 2}
      endSpacing={0}
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={BASELINE_OFFSET}
      hideAxesAndRules
      disablePress
      disableScroll
    />
  </View>
);

export default BarChart;
