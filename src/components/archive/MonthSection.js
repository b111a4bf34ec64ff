import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button, Divider, Icon, Text} from '~components/common';
import {formatDate} from '~domain/dates/format';
import {formatCount} from '~domain/text';
import {useBusiness} from '~hooks/store/useBusiness';
import {ICON_SIZES, SPACING} from '~theme';
import ArchiveItemRow from './ArchiveItemRow';
import DisclosureRow from './DisclosureRow';

const INITIAL_ROW_COUNT = 10;
const PAGE_ROW_COUNT = 50;

const MonthSection = ({items}) => {
  const business = useBusiness();
  const [rowCount, setRowCount] = useState(0);
  const isExpanded = rowCount > 0;
  const nextPageRowCount = Math.min(items.length - rowCount, PAGE_ROW_COUNT);
  const [{paidDate}] = items;

  return (
    <>
      <Divider />
      <DisclosureRow
        label={formatDate(paidDate, business, 'monthYear')}
        detail={formatCount(items.length, 'PDF')}
        isExpanded={isExpanded}
        onPress={() => setRowCount(isExpanded ? 0 : INITIAL_ROW_COUNT)}>
        <Icon icon={isExpanded ? FolderOpen : Folder} size={ICON_SIZES.xl} />
        <Text variant="bodyMedium">
          {formatDate(paidDate, business, 'longMonth')}
        </Text>
      </DisclosureRow>
      {isExpanded && (
        <View style={styles.items}>
          {items.slice(0, rowCount).map(item => (
            <ArchiveItemRow key={item.id} item={item} dateStyle="monthDay" />
          ))}
          {nextPageRowCount > 0 && (
            <Button
              variant="link"
              isCompact
              label={`Show ${nextPageRowCount} more`}
              style={styles.moreButton}
              onPress={() => setRowCount(rowCount + nextPageRowCount)}
            />
          )}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  items: {paddingLeft: SPACING.md},
  moreButton: {alignSelf: 'flex-start', marginLeft: SPACING.xxl},
});

export default MonthSection;
