import {useMemo} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {Row, Text} from '~components/common';
import {buildTaxRow} from '~domain/documents/buildDocumentView';
import {getTaxRatePct} from '~domain/documents/pricing';
import {getBalanceDue} from '~domain/invoices/status';
import {formatMoney} from '~domain/money/format';
import {calculateTotals} from '~domain/money/totals';
import {useBusiness} from '~hooks/useBusiness';

function buildRows({lineItems, taxRatePct, amountPaid}, business) {
  const totals = calculateTotals({lineItems, taxRatePct});
  const buildRow = (label, amount) => ({
    label,
    value: formatMoney(amount, business),
  });
  const taxRows = [
    buildRow('Subtotal', totals.subtotal),
    buildTaxRow({lineItems, taxRatePct, ...totals}, business),
  ];
  return [
    ...(taxRatePct > 0 ? taxRows : []),
    buildRow('Total', totals.total),
    ...(amountPaid > 0
      ? [buildRow('Balance due', getBalanceDue({...totals, amountPaid}))]
      : []),
  ];
}

/** The live totals. Above the keyboard there is room for the last row only. */
const TotalsBand = ({document}) => {
  const business = useBusiness();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {lineItems, amountPaid} = document;
  const taxRatePct = getTaxRatePct(document, business);
  const rows = useMemo(
    () => buildRows({lineItems, taxRatePct, amountPaid}, business),
    [lineItems, taxRatePct, amountPaid, business],
  );

  return (isKeyboardVisible ? rows.slice(-1) : rows).map(row => {
    const isLast = row === rows.at(-1);
    return (
      <Row
        key={row.label}
        accessible
        role="group"
        aria-label={`${row.label}, ${row.value}`}
        justify="space-between">
        <Text
          variant={isLast ? 'subheading' : 'caption'}
          color={isLast ? 'text' : 'onBandSecondary'}>
          {row.label}
        </Text>
        <Text variant={isLast ? 'title' : 'captionMedium'}>{row.value}</Text>
      </Row>
    );
  });
};

export default TotalsBand;
