import BookOpen from 'lucide-react-native/icons/book-open';
import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {View} from 'react-native';
import {Icon, ListRow} from '~components/common';
import {getCatalogContent} from '~domain/catalog/content';
import {searchCatalog} from '~domain/catalog/search';
import {formatMoney} from '~domain/money/format';
import {useCatalogIndex} from '~hooks/catalog/useCatalog';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, ICON_SIZES, RADII, SIZES, SPACING} from '~theme';

/** More rows would not fit above the keyboard on a small phone. */
const MAX_SUGGESTION_COUNT = 3;

/** Offers the items that match the description typed in a line's `form`. */
const CatalogSuggestions = ({form}) => {
  const styles = useStyles();
  const business = useBusiness();
  const catalogIndex = useCatalogIndex();
  const description = useWatch({control: form.control, name: 'description'});
  const [acceptedDescription, setAcceptedDescription] = useState(description);

  if (description.trim() === '' || description === acceptedDescription) {
    return null;
  }
  const suggestions = searchCatalog(catalogIndex, description).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );

  const acceptSuggestion = catalogItem => {
    for (const [name, value] of Object.entries(
      getCatalogContent(catalogItem),
    )) {
      form.setValue(name, value, {shouldDirty: true, shouldValidate: true});
    }
    setAcceptedDescription(catalogItem.description);
    form.setFocus('qty');
  };

  return (
    suggestions.length > 0 && (
      <View style={styles.panel}>
        {suggestions.map(catalogItem => (
          <ListRow
            key={catalogItem.id}
            accessibilityHint="Fills this line from the price book"
            leading={<Icon icon={BookOpen} size={ICON_SIZES.md} />}
            title={catalogItem.description}
            value={formatMoney(catalogItem.unitPrice, business)}
            hasChevron={false}
            style={styles.row}
            onPress={() => acceptSuggestion(catalogItem)}
          />
        ))}
      </View>
    )
  );
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.button,
    backgroundColor: colors.band,
  },
  row: {minHeight: SIZES.touchTarget},
}));

export default CatalogSuggestions;
