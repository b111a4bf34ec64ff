import {formatQuantity} from '~domain/money/format';
import {parseQuantity} from '~domain/money/parse';
import ParsedNumberField from './ParsedNumberField';

/** Holds a quantity or percentage. Pass `inputMode="numeric"` for an integer. */
const NumberField = ({locale, ...props}) => (
  <ParsedNumberField
    parseText={text => parseQuantity(text, {locale})}
    formatValue={number => formatQuantity(number, {locale})}
    {...props}
  />
);

export default NumberField;
