import {ListRow, SectionCard} from '~components/common';
import {formatCount} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {describeLineItem} from './describeLineItem';

const MAX_ROW_COUNT = 20;

/** The first lines and the notes of an issued document. */
const LineItemsCard = ({document: {lineItems, notes, taxRatePct}}) => {
  const business = useBusiness();
  const hiddenCount = lineItems.length - MAX_ROW_COUNT;

  return (
    <SectionCard title="Line items">
      {lineItems.slice(0, MAX_ROW_COUNT).map(lineItem => {
        const {detail, amount} = describeLineItem(lineItem, {
          business,
          hasTax: taxRatePct > 0,
        });
        return (
          <ListRow
            key={lineItem.id}
            title={lineItem.description}
            subtitle={detail}
            value={amount}
          />
        );
      })}
      {hiddenCount > 0 && (
        <ListRow
          title={`${formatCount(hiddenCount, 'more line')} in the PDF`}
          titleColor="textSecondary"
        />
      )}
      {notes ? <ListRow title="Notes" subtitle={notes} /> : null}
    </SectionCard>
  );
};

export default LineItemsCard;
