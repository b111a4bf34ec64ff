// Each edit returns a new array in which `sort` equals the index.

export function assignSortIndexes(lineItems) {
  return lineItems.map((lineItem, sort) =>
    lineItem.sort === sort ? lineItem : {...lineItem, sort},
  );
}

export function isDiscount(lineItem) {
  return lineItem.unitPrice < 0;
}

/** Replaces the line with the id of `savedItem`, or appends `savedItem`. */
export function upsertLineItem(lineItems, savedItem) {
  const isSavedItem = lineItem => lineItem.id === savedItem.id;
  return assignSortIndexes(
    lineItems.some(isSavedItem)
      ? lineItems.map(lineItem =>
          isSavedItem(lineItem) ? savedItem : lineItem,
        )
      : [...lineItems, savedItem],
  );
}

export function removeLineItem(lineItems, lineItemId) {
  return assignSortIndexes(lineItems.filter(({id}) => id !== lineItemId));
}

export function moveLineItem(lineItems, fromIndex, toIndex) {
  const movedItems = [...lineItems];
  movedItems.splice(toIndex, 0, ...movedItems.splice(fromIndex, 1));
  return assignSortIndexes(movedItems);
}
