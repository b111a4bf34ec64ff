import BookCheck from 'lucide-react-native/icons/book-check';
import BookPlus from 'lucide-react-native/icons/book-plus';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {Button} from '~components/common';
import {getCatalogContent} from '~domain/catalog/content';
import {findCatalogItem} from '~domain/catalog/search';
import {useCatalogIndex} from '~hooks/catalog/useCatalog';
import {useRecordWriter} from '~hooks/store/useRecordWriter';

/** Saves the line in `form` as an item, or updates the item with its description. */
const SaveToCatalogButton = ({form}) => {
  const {createRecord, updateRecord} = useRecordWriter();
  const {description, unitPrice, taxable} = useWatch({control: form.control});
  const catalogIndex = useCatalogIndex();
  const catalogItem = findCatalogItem(catalogIndex, description);
  const isSaved =
    catalogItem?.unitPrice === unitPrice && catalogItem.taxable === taxable;
  const actionLabel = catalogItem
    ? 'Update in price book'
    : 'Save to price book';

  const saveItem = form.handleSubmit(values => {
    if (catalogItem) {
      updateRecord('catalogItems', catalogItem.id, {unitPrice, taxable});
    } else {
      createRecord('catalogItems', getCatalogContent(values));
    }
  });

  return (
    <Button
      variant="link"
      icon={isSaved ? BookCheck : BookPlus}
      label={isSaved ? 'In your price book' : actionLabel}
      isDisabled={isSaved}
      style={styles.button}
      onPress={saveItem}
    />
  );
};

const styles = StyleSheet.create({
  button: {alignSelf: 'flex-start'},
});

export default SaveToCatalogButton;
