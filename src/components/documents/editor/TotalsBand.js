import {useMemo} from 'react';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {buildTaxRow} from '~domain/documents/buildDocumentView';
import {getTaxRatePct} from '~domain/documents/pricing';
import {getBalanceDue} from '~domain/invoices/status';
import {formatMoney} from '~domain/money/format';
import {calculateTotals} from '~domain/money/totals';
import {useBusiness} from '~hooks/store/useBusiness';
import TotalRows from '../TotalRows';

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

  return <TotalRows rows={isKeyboardVisible ? rows.slice(-1) : rows} />;
};

export default TotalsBand;
