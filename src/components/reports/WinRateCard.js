import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle} from 'react-native-svg';
import {Card, Text} from '~components/common';
import {useQuoteOutcomes} from '~hooks/reports/useReports';
import {MAX_BAR_FONT_SCALE, SPACING, useTheme} from '~theme';

const RING_SIZE = 76;
const STROKE_WIDTH = 8;
const CENTER = RING_SIZE / 2;
const RING = {
  cx: CENTER,
  cy: CENTER,
  r: CENTER - STROKE_WIDTH / 2,
  fill: 'none',
  strokeWidth: STROKE_WIDTH,
};
const CIRCUMFERENCE = 2 * Math.PI * RING.r;

const WinRateCard = ({range}) => {
  const navigation = useNavigation();
  const {colors} = useTheme();
  const {won, decidedCount, winRatePct} = useQuoteOutcomes(range);
  const [value, caption] =
    decidedCount > 0
      ? [`${winRatePct}%`, `${won.length} won of ${decidedCount}`]
      : ['–', 'None decided'];

  return (
    <Card
      aria-label={`Quote win rate, ${value}, ${caption}`}
      style={styles.card}
      onPress={() => navigation.navigate('QuoteReport', {range})}>
      <Text variant="captionMedium" color="textSecondary" align="center">
        Quote win rate
      </Text>
      <View style={styles.ring}>
        <Svg
          width={RING_SIZE}
          height={RING_SIZE}
          style={StyleSheet.absoluteFill}>
          <Circle {...RING} stroke={colors.border} />
          {winRatePct > 0 && (
            <Circle
              {...RING}
              stroke={colors.success}
              strokeDasharray={[
                (CIRCUMFERENCE * winRatePct) / 100,
                CIRCUMFERENCE,
              ]}
              transform={`rotate(-90 ${CENTER} ${CENTER})`}
            />
          )}
        </Svg>
        <Text variant="heading" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {value}
        </Text>
      </View>
      <Text variant="small" color="textSecondary" align="center">
        {caption}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 2, flexBasis: 120, alignItems: 'center', gap: SPACING.xs},
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export default WinRateCard;
