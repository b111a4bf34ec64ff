import {View} from 'react-native';
import {BarChart as GiftedBarChart} from 'react-native-gifted-charts';

/** Has no axes or margins, so that the baseline is the bottom edge of the view. */
const BarChart = ({bars, height, barWidth, barRadius, gap}) => (
  <View style={{height, paddingLeft: gap / 2}}>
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
      initialSpacing={0}
      endSpacing={0}
      xAxisThickness={0}
      yAxisThickness={0}
      yAxisLabelWidth={0}
      yAxisExtraHeight={0}
      hideAxesAndRules
      disablePress
      disableScroll
    />
  </View>
);

export default BarChart;
