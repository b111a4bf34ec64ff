import {FlashList} from '@shopify/flash-list';
import {StyleSheet, View} from 'react-native';
import {useBottomInset} from '~hooks/ui/useBottomInset';
import {SPACING} from '~theme';
import Stack from './Stack';

// FlashList's default would keep a row inserted at the top out of view.
const CONTENT_POSITION = {disabled: true};

const getRecordId = record => record.id;
const Separator = () => <View style={styles.separator} />;

/**
 * A FlashList with the standard padding, for `<Screen isScrollable={false}>`.
 * `toolbar` (search, filters) stays fixed above the rows.
 */
const List = ({toolbar, ...props}) => {
  const paddingBottom = useBottomInset() + SPACING.lg;
  const paddingTop = toolbar ? SPACING.xs : SPACING.md;
  return (
    <>
      {toolbar && (
        <Stack gap="sm" style={styles.toolbar}>
          {toolbar}
        </Stack>
      )}
      <FlashList
        keyExtractor={getRecordId}
        ItemSeparatorComponent={Separator}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={CONTENT_POSITION}
        contentContainerStyle={{
          paddingHorizontal: SPACING.gutter,
          paddingTop,
          paddingBottom,
        }}
        {...props}
      />
    </>
  );
};

const styles = StyleSheet.create({
  toolbar: {
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
  },
  separator: {height: SPACING.sm},
});

export default List;
