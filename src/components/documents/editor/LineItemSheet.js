import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import CatalogSuggestions from '~components/catalog/CatalogSuggestions';
import SaveToCatalogButton from '~components/catalog/SaveToCatalogButton';
import {
  BottomSheet,
  Button,
  Columns,
  Notice,
  useConfirm,
} from '~components/common';
import {useFormSheet, useSchemaForm} from '~components/form';
import {removeLineItem, upsertLineItem} from '~domain/documents/lineItems';
import {calculateDocumentTotals} from '~domain/documents/pricing';
import {formatMoney} from '~domain/money/format';
import {lineItemSchema} from '~domain/schemas/document';
import {amountSchema} from '~domain/schemas/fields';
import {formatCount, joinDetails} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {createId} from '~utils/createId';
import LineItemFields from './LineItemFields';
import LinePositionRow from './LinePositionRow';
import {useLineRecovery} from './useLineRecovery';

const lineSchema = lineItemSchema.omit({id: true, sort: true});
/** A discount is typed without its sign, which the iOS number pad lacks. */
const discountSchema = lineSchema.extend({
  unitPrice: amountSchema.positive('Enter an amount above 0'),
});

function getInitialValues({lineItem, isDiscount, lineItems}) {
  if (lineItem) {
    const {description, qty, unitPrice, taxable} = lineItem;
    return {description, qty, unitPrice: Math.abs(unitPrice), taxable};
  }
  return {
    description: isDiscount ? 'Discount' : '',
    qty: 1,
    unitPrice: null,
    taxable: !isDiscount || lineItems.some(({taxable}) => taxable),
  };
}

/** Edits `lineItem`, or adds lines one after another without closing. */
const LineItemSheet = ({
  draft,
  lineItem,
  isDiscount,
  hasTax,
  restoredValues,
  onMove,
  onClosed,
}) => {
  const {lineItems} = draft.document;
  const business = useBusiness();
  const confirm = useConfirm();
  const initialValues = getInitialValues({lineItem, isDiscount, lineItems});
  const form = useSchemaForm(
    isDiscount ? discountSchema : lineSchema,
    initialValues,
  );
  const {errors, isDirty} = form.formState;
  const {sheetProps, closeSheet} = useFormSheet(isDirty);
  const [newItemId, setNewItemId] = useState(createId);
  useLineRecovery({
    draft,
    form,
    lineItemId: lineItem?.id,
    isDiscount,
    hasUnsavedInput: isDirty && sheetProps.isVisible,
    restoredValues,
  });
  const noun = isDiscount ? 'discount' : 'line';

  const saveLineItems = (changedItems, onSaved) => {
    const issue = draft.saveChanges({lineItems: changedItems});
    if (issue) {
      form.setError('root', {message: issue.message});
    } else {
      onSaved();
    }
  };

  const submitLine = onSaved =>
    form.handleSubmit(values => {
      const savedItem = {
        ...values,
        id: lineItem?.id ?? newItemId,
        unitPrice: isDiscount ? -values.unitPrice : values.unitPrice,
      };
      saveLineItems(upsertLineItem(lineItems, savedItem), onSaved);
    })();

  const startNextLine = () => {
    setNewItemId(createId());
    form.reset(initialValues, {keepFieldsRef: true});
    form.setFocus('description');
  };

  const finishEditing = () => (isDirty ? submitLine(closeSheet) : closeSheet());

  const removeLine = async () => {
    const isConfirmed = await confirm({
      title: `Remove this ${noun}?`,
      message: 'The total is updated without it.',
      confirmLabel: `Remove ${noun}`,
      isDestructive: true,
    });
    if (isConfirmed) {
      saveLineItems(removeLineItem(lineItems, lineItem.id), closeSheet);
    }
  };

  const {total} = calculateDocumentTotals(draft.document, business);

  return (
    <BottomSheet
      {...sheetProps}
      title={`${lineItem ? 'Edit' : 'New'} ${noun}`}
      subtitle={joinDetails(
        formatCount(lineItems.length, 'item'),
        `${formatMoney(total, business)} so far`,
      )}
      footer={
        <>
          {errors.root && <Notice tone="red" message={errors.root.message} />}
          <Columns>
            {lineItem && (
              <Button
                variant="danger"
                icon={Trash}
                label="Remove"
                onPress={removeLine}
              />
            )}
            {!lineItem && !isDiscount && (
              <Button
                variant="outline"
                label="Add another"
                onPress={() => submitLine(startNextLine)}
              />
            )}
            <Button label="Done" onPress={finishEditing} />
          </Columns>
        </>
      }
      onClosed={onClosed}>
      <LineItemFields
        control={form.control}
        isNew={!lineItem}
        isDiscount={isDiscount}
        hasQuantity={!isDiscount || initialValues.qty !== 1}
        hasTax={hasTax}
        suggestions={!isDiscount && <CatalogSuggestions form={form} />}
        onSubmit={finishEditing}
      />
      {!isDiscount && <SaveToCatalogButton form={form} />}
      {lineItem && (
        <LinePositionRow
          lineItems={lineItems}
          lineItemId={lineItem.id}
          onMove={onMove}
        />
      )}
    </BottomSheet>
  );
};

export default LineItemSheet;
