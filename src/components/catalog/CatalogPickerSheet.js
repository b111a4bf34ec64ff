import {useState} from 'react';
import {BottomSheet, Button, Divider, Notice} from '~components/common';
import {useFormSheet} from '~components/form';
import {upsertLineItem} from '~domain/documents/lineItems';
import {formatCount} from '~domain/text';
import CatalogList from './CatalogList';
import CatalogOptionRow from './CatalogOptionRow';
import {useCatalogSelection} from './useCatalogSelection';

/** Appends the selected items to the lines of `draft`. Unmount it in `onClosed`. */
const CatalogPickerSheet = ({draft, onClosed}) => {
  const {selections, selectItem, deselectItem} = useCatalogSelection();
  const {sheetProps, closeSheet} = useFormSheet(selections.size > 0);
  const [limitIssue, setLimitIssue] = useState(null);
  const selectionList = [...selections.values()];
  const hasInvalidQuantity = selectionList.some(({error}) => error);

  const addLines = () => {
    const issue = draft.saveChanges({
      lineItems: selectionList.reduce(
        (lineItems, {lineItem}) => upsertLineItem(lineItems, lineItem),
        draft.document.lineItems,
      ),
    });
    setLimitIssue(issue);
    if (!issue) {
      closeSheet();
    }
  };

  return (
    <BottomSheet
      {...sheetProps}
      title="Add from price book"
      isScrollable={false}
      footer={
        <>
          {limitIssue && <Notice tone="red" message={limitIssue.message} />}
          <Button
            label={
              selections.size > 0
                ? `Add ${formatCount(selections.size, 'item')}`
                : 'Choose items to add'
            }
            isDisabled={selections.size === 0}
            disabledReason={hasInvalidQuantity && 'Check the quantities'}
            onPress={addLines}
          />
        </>
      }
      onClosed={onClosed}>
      <CatalogList
        renderItem={({item: catalogItem}) => (
          <CatalogOptionRow
            catalogItem={catalogItem}
            selection={selections.get(catalogItem.id)}
            onSelect={quantityText => selectItem(catalogItem, quantityText)}
            onDeselect={() => deselectItem(catalogItem)}
          />
        )}
        ItemSeparatorComponent={Divider}
      />
    </BottomSheet>
  );
};

export default CatalogPickerSheet;
