import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import {useCallback, useState} from 'react';
import {View} from 'react-native';
import AddFromCatalogButton from '~components/catalog/AddFromCatalogButton';
import CatalogPickerSheet from '~components/catalog/CatalogPickerSheet';
import {Button, FieldFrame, List, Row, Stack, Text} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {isDiscount, moveLineItem} from '~domain/documents/lineItems';
import {getTaxRatePct} from '~domain/documents/pricing';
import {formatCount} from '~domain/text';
import {useRestoredLineInput} from '~hooks/documents/useLineInput';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import LineItemRow from './LineItemRow';
import LineItemSheet from './LineItemSheet';
import {ReorderCell, ReorderProvider} from './Reorder';

/** A line that another device has removed is restored as a new one. */
function getRestoredSheetProps({lineItemId, values, ...props}, lineItems) {
  return {
    ...props,
    lineItem: lineItems.find(({id}) => id === lineItemId),
    restoredValues: values,
  };
}

/**
 * The editor's scrolling body. The lines are virtualized, so the other fields
 * are the list's header and footer.
 */
const LineItemList = ({
  draft,
  error,
  fieldsAbove,
  fieldsBelow,
  onLayout,
  ref,
}) => {
  const styles = useStyles();
  const business = useBusiness();
  const requireSubscription = useSubscriptionGuard();
  const {id: documentId, lineItems} = draft.document;
  const restoredInput = useRestoredLineInput(documentId);
  const [sheetProps, setSheetProps] = useState(() =>
    restoredInput && business.subscriptionActive
      ? getRestoredSheetProps(restoredInput, lineItems)
      : null,
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const hasTax = getTaxRatePct(draft.document, business) > 0;

  const openSheet = props => requireSubscription(() => setSheetProps(props));
  const moveLine = (fromIndex, toIndex) =>
    requireSubscription(() =>
      draft.saveChanges({
        lineItems: moveLineItem(lineItems, fromIndex, toIndex),
      }),
    );

  // Stable, so that a keystroke in the notes renders no line.
  const renderItem = useCallback(
    ({item: lineItem, index}) => (
      <LineItemRow
        lineItem={lineItem}
        index={index}
        hasTax={hasTax}
        onPress={() =>
          setSheetProps({lineItem, isDiscount: isDiscount(lineItem)})
        }
      />
    ),
    [hasTax],
  );

  const header = (
    <Stack>
      {fieldsAbove}
      <Row justify="space-between" style={[styles.cardEdge, styles.cardTop]}>
        <Text role="heading" variant="largeStrong">
          Line items
        </Text>
        <Text variant="caption" color="textSecondary">
          {formatCount(lineItems.length, 'item')}
        </Text>
      </Row>
    </Stack>
  );

  const footer = (
    <Stack>
      <FieldFrame error={error}>
        <View style={[styles.cardEdge, styles.cardBottom]}>
          {lineItems.length === 0 && (
            <Text color="textSecondary" style={[styles.section, styles.prompt]}>
              Add the labor and parts for this job.
            </Text>
          )}
          <Row justify="space-between" style={styles.section}>
            <Button
              variant="link"
              icon={Tag}
              label="Add discount"
              onPress={() => openSheet({isDiscount: true})}
            />
            <Button
              variant="link"
              icon={Plus}
              label="Add line"
              onPress={() => openSheet({isDiscount: false})}
            />
          </Row>
          <AddFromCatalogButton
            onPress={() => requireSubscription(() => setIsPickerOpen(true))}
          />
        </View>
      </FieldFrame>
      {fieldsBelow}
    </Stack>
  );

  return (
    <View style={styles.body} onLayout={onLayout}>
      <ReorderProvider rowCount={lineItems.length} onMove={moveLine}>
        <List
          ref={ref}
          data={lineItems}
          renderItem={renderItem}
          CellRendererComponent={ReorderCell}
          ItemSeparatorComponent={null}
          ListHeaderComponent={header}
          ListFooterComponent={footer}
        />
      </ReorderProvider>
      {isPickerOpen && (
        <CatalogPickerSheet
          draft={draft}
          onClosed={() => setIsPickerOpen(false)}
        />
      )}
      {sheetProps && (
        <LineItemSheet
          {...sheetProps}
          draft={draft}
          hasTax={hasTax}
          onMove={moveLine}
          onClosed={() => setSheetProps(null)}
        />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  body: {flex: 1},
  cardEdge: {paddingHorizontal: SPACING.card, backgroundColor: colors.card},
  cardTop: {
    minHeight: SIZES.touchTarget,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  cardBottom: {
    borderBottomLeftRadius: RADII.card,
    borderBottomRightRadius: RADII.card,
    boxShadow: `0 4px 4px -1px ${colors.shadow}`,
  },
  section: {
    paddingVertical: SPACING.xs,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  prompt: {paddingVertical: SPACING.xl},
}));

export default LineItemList;
