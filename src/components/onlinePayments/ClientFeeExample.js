import {Row, Stack, Text} from '~components/common';
import {formatMoney} from '~domain/money/format';
import {calculateClientFee} from '~domain/money/totals';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SPACING} from '~theme';

const EXAMPLE_AMOUNT = 20000;

const ClientFeeExample = ({isFeeEnabled}) => {
  const styles = useStyles();
  const business = useBusiness();
  const feeAmount = isFeeEnabled ? calculateClientFee(EXAMPLE_AMOUNT) : 0;
  const rows = [
    ['Your client pays', EXAMPLE_AMOUNT + feeAmount],
    ['Fee to Crewslip', feeAmount],
    ['You get, before Stripe’s fees', EXAMPLE_AMOUNT],
  ];

  return (
    <Stack gap="xs" style={styles.example}>
      <Text variant="captionStrong">
        On a {formatMoney(EXAMPLE_AMOUNT, business)} invoice
      </Text>
      {rows.map(([label, amount]) => (
        <Row key={label}>
          <Text variant="caption" style={styles.label}>
            {label}
          </Text>
          <Text variant="captionStrong">{formatMoney(amount, business)}</Text>
        </Row>
      ))}
    </Stack>
  );
};

const useStyles = createThemedStyles(colors => ({
  example: {
    padding: SPACING.md,
    borderRadius: RADII.chip,
    backgroundColor: colors.band,
  },
  label: {flex: 1},
}));

export default ClientFeeExample;
