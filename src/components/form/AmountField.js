import {formatAmountInput} from '~domain/money/format';
import {parseAmount} from '~domain/money/parse';
import ParsedNumberField from './ParsedNumberField';

/** Holds an amount in minor units. */
const AmountField = ({currency, locale, ...props}) => (
  <ParsedNumberField
    suffix={currency}
    placeholder={formatAmountInput(0, {currency, locale})}
    parseText={text => parseAmount(text, {currency, locale})}
    formatValue={amount => formatAmountInput(amount, {currency, locale})}
    {...props}
  />
);

export default AmountField;
