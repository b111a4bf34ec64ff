import {useNavigation} from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import {useMemo} from 'react';
import {StyleSheet} from 'react-native';
import {Card, EmptyListPrompt, Pressable, Text} from '~components/common';
import {splitDate} from '~domain/dates/calendar';
import {formatDate} from '~domain/dates/format';
import {formatMoney} from '~domain/money/format';
import {isDateInRange} from '~domain/reports/dateRanges';
import {formatCompactMoney} from '~domain/reports/formatCompactMoney';
import {sumRevenue, sumRevenueByMonth} from '~domain/reports/revenue';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {SIZES, SPACING, useTheme} from '~theme';
import ColumnChart from './ColumnChart';

/** A longer chart scrolls, so its labels also name the year. */
const MAX_SHORT_CHART_MONTH_COUNT = 6;

const RevenueCard = ({range, entries}) => {
  const navigation = useNavigation();
  const business = useBusiness();
  const today = useToday();
  const {colors} = useTheme();
  const months = useMemo(
    () => sumRevenueByMonth(entries, range, business.timeZone),
    [entries, range, business.timeZone],
  );
  const total = formatMoney(sumRevenue(entries), business);

  const createColumn = ({range: monthRange, amount}) => {
    const {startDate} = monthRange;
    const isCurrent = isDateInRange(today, monthRange);
    const yearSuffix =
      months.length > MAX_SHORT_CHART_MONTH_COUNT
        ? `\n${splitDate(startDate).year}`
        : '';
    return {
      value: amount,
      valueLabel: formatCompactMoney(amount, business),
      label:
        formatDate(startDate, business, 'shortMonth') +
        (isCurrent ? ' so\u00A0far' : yearSuffix),
      accessibilityLabel: `${formatDate(startDate, business, 'monthYear')}, ${formatMoney(amount, business)}`,
      color: isCurrent ? colors.accent : colors.text,
      onPress: () => navigation.navigate('RevenueReport', {range: monthRange}),
    };
  };

  return (
    <Card style={styles.card}>
      <Pressable
        aria-label={`Revenue, ${total}`}
        style={styles.header}
        onPress={() => navigation.navigate('RevenueReport', {range})}>
        <Text variant="largeStrong" style={styles.title}>
          Revenue by month
        </Text>
        <Text variant="heading">{total}</Text>
      </Pressable>
      {entries.length > 0 ? (
        <ColumnChart columns={months.map(createColumn)} />
      ) : (
        <EmptyListPrompt
          isCompact
          icon={ChartColumn}
          title="No payments in these dates"
          message="Record a payment on an invoice, or choose other dates."
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {paddingTop: SPACING.xxs, paddingBottom: SPACING.sm},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZES.touchTarget,
  },
  title: {flex: 1},
});

export default RevenueCard;
