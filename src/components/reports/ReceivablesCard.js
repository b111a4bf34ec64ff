import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {Card, Row, Text} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {useReceivables} from '~hooks/reports/useReceivables';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SPACING, useTheme} from '~theme';

/** Shows today's balances, whatever the date range. */
const ReceivablesCard = () => {
  const styles = useStyles();
  const navigation = useNavigation();
  const business = useBusiness();
  const {colors} = useTheme();
  const {outstandingAmount, overdueAmount} = useReceivables();
  const total = formatMoney(outstandingAmount, business);
  const parts = [
    {
      label: 'Not yet due',
      amount: outstandingAmount - overdueAmount,
      backgroundColor: colors.text,
    },
    {label: 'Overdue', amount: overdueAmount, backgroundColor: colors.error},
  ];

  return (
    <Card
      aria-label={`Outstanding today, ${total}, ${formatMoney(overdueAmount, business)} overdue`}
      style={styles.card}
      onPress={() => navigation.navigate('ReceivablesReport')}>
      <Text variant="captionMedium" color="textSecondary">
        Outstanding today
      </Text>
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {total}
      </Text>
      <Row gap="xxs" align="stretch" style={styles.track}>
        {parts
          .filter(({amount}) => amount > 0)
          .map(({label, amount, backgroundColor}) => (
            <View
              key={label}
              style={{flexGrow: amount / outstandingAmount, backgroundColor}}
            />
          ))}
      </Row>
      {parts.map(({label, amount, backgroundColor}) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, {backgroundColor}]} />
          <Text variant="small" color="textSecondary" style={styles.label}>
            {label}
          </Text>
          <Text variant="smallStrong">{formatMoney(amount, business)}</Text>
        </Row>
      ))}
    </Card>
  );
};

const useStyles = createThemedStyles(colors => ({
  card: {flexGrow: 3, flexBasis: 196, gap: SPACING.xxs},
  track: {
    height: SPACING.sm,
    marginVertical: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  swatch: {width: SPACING.sm, height: SPACING.sm, borderRadius: SPACING.xxs},
  label: {flex: 1},
}));

export default ReceivablesCard;
