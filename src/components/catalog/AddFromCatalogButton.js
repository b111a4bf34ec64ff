import BookOpen from 'lucide-react-native/icons/book-open';
import {StyleSheet} from 'react-native';
import {Button} from '~components/common';
import {useRecords} from '~hooks/store/useRecords';
import {SPACING} from '~theme';

/** Renders nothing while the price book is empty. */
const AddFromCatalogButton = ({onPress}) =>
  useRecords('catalogItems').length > 0 && (
    <Button
      variant="outline"
      isCompact
      icon={BookOpen}
      label="Add from price book"
      style={styles.button}
      onPress={onPress}
    />
  );

const styles = StyleSheet.create({
  button: {marginBottom: SPACING.card},
});

export default AddFromCatalogButton;
