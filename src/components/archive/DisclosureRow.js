import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import {StyleSheet} from 'react-native';
import {Icon, Pressable, Row, Text} from '~components/common';
import {ICON_SIZES, SIZES, SPACING} from '~theme';

/** The header of a year or a month. `label` names it for screen readers. */
const DisclosureRow = ({label, detail, isExpanded, onPress, children}) => (
  <Pressable
    aria-label={`${label}, ${detail}`}
    aria-expanded={isExpanded}
    style={styles.row}
    onPress={onPress}>
    <Row gap="md" style={styles.title}>
      {children}
    </Row>
    <Text variant="caption" color="textSecondary">
      {detail}
    </Text>
    <Icon
      icon={isExpanded ? ChevronUp : ChevronRight}
      size={ICON_SIZES.md}
      color="textSecondary"
    />
  </Pressable>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: SIZES.button,
  },
  title: {flexGrow: 1},
});

export default DisclosureRow;
