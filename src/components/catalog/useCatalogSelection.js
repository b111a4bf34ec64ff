import {useState} from 'react';
import {getCatalogContent} from '~domain/catalog/content';
import {parseQuantity} from '~domain/money/parse';
import {lineItemSchema} from '~domain/schemas/document';
import {useBusiness} from '~hooks/store/useBusiness';
import {createId} from '~utils/createId';

/**
 * `selections` maps a catalog item's id to `{lineItem, quantityText, error}`,
 * in the order of selection.
 */
export function useCatalogSelection() {
  const business = useBusiness();
  const [selections, setSelections] = useState(new Map());

  function selectItem(catalogItem, quantityText) {
    const qty = parseQuantity(quantityText, business);
    const selection = {
      lineItem: {...getCatalogContent(catalogItem), id: createId(), qty},
      quantityText,
      error: lineItemSchema.shape.qty.safeParse(qty).error?.issues[0].message,
    };
    setSelections(current => new Map(current).set(catalogItem.id, selection));
  }

  function deselectItem(catalogItem) {
    setSelections(
      current => new Map([...current].filter(([id]) => id !== catalogItem.id)),
    );
  }

  return {selections, selectItem, deselectItem};
}
