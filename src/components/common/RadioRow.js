import ListRow from './ListRow';
import SelectionMark from './SelectionMark';

/** One option of a picker. Other props go to the ListRow. */
const RadioRow = ({isSelected, ...props}) => (
  <ListRow
    role="radio"
    aria-checked={isSelected}
    trailing={<SelectionMark isRound isSelected={isSelected} />}
    {...props}
  />
);

export default RadioRow;
