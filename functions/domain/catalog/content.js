/**
 * Returns the fields that a catalog item and a line item share. A line holds a
 * copy and no reference, so a price change never alters a document.
 */
export function getCatalogContent({description, unitPrice, taxable}) {
  return {description, unitPrice, taxable};
}
