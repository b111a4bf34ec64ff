import Trash from 'lucide-react-native/icons/trash';
import {BottomSheet, Button, Columns, useConfirm} from '~components/common';
import LineItemFields from '~components/documents/editor/LineItemFields';
import {useFormSheet, useSchemaForm} from '~components/form';
import {getCatalogContent} from '~domain/catalog/content';
import {pickFields} from '~domain/collections';
import {catalogItemSchema} from '~domain/schemas/catalogItem';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';

const EMPTY_ITEM = {description: '', unitPrice: null, taxable: true};

/** Edits `catalogItem`, or adds one. Unmount the sheet in `onClosed`. */
const CatalogItemFormSheet = ({catalogItem, onClosed}) => {
  const {taxRatePct} = useBusiness();
  const {createRecord, updateRecord, deleteRecord} = useRecordWriter();
  const confirm = useConfirm();
  const {control, formState, handleSubmit} = useSchemaForm(
    catalogItemSchema,
    getCatalogContent(catalogItem ?? EMPTY_ITEM),
  );
  const {dirtyFields, isDirty} = formState;
  const {sheetProps, closeSheet} = useFormSheet(isDirty);

  const saveItem = handleSubmit(values => {
    if (!catalogItem) {
      createRecord('catalogItems', values);
    } else if (isDirty) {
      const changes = pickFields(values, Object.keys(dirtyFields));
      updateRecord('catalogItems', catalogItem.id, changes);
    }
    closeSheet();
  });

  const deleteItem = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this item?',
      message: 'Quotes and invoices that use it stay as they are.',
      confirmLabel: 'Delete item',
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteRecord('catalogItems', catalogItem.id);
      closeSheet();
    }
  };

  return (
    <BottomSheet
      {...sheetProps}
      title={catalogItem ? 'Edit item' : 'New item'}
      subtitle={catalogItem && 'Existing quotes and invoices don’t change.'}
      footer={
        <Columns>
          {catalogItem && (
            <Button
              variant="danger"
              icon={Trash}
              label="Delete"
              onPress={deleteItem}
            />
          )}
          <Button label="Save item" onPress={saveItem} />
        </Columns>
      }
      onClosed={onClosed}>
      <LineItemFields
        control={control}
        isNew={!catalogItem}
        hasTax={taxRatePct > 0}
        onSubmit={saveItem}
      />
    </BottomSheet>
  );
};

export default CatalogItemFormSheet;
