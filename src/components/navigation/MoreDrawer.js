import X from 'lucide-react-native/icons/x';
import {ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  Avatar,
  Badge,
  Divider,
  Icon,
  IconButton,
  Overlay,
  Pressable,
  Row,
  SlideInView,
  Text,
} from '~components/common';
import {createThemedStyles, ICON_SIZES, RADII, SIZES, SPACING} from '~theme';

const DRAWER_WIDTH = 272;

/**
 * `items` are `{name, label, icon, badge}`, where `badge` is `{label, tone}`.
 * `onSelect` receives a name. `status` is the footer's `{icon, text}`.
 */
const MoreDrawer = ({
  isVisible,
  memberName,
  roleLabel,
  items,
  activeName,
  status,
  onSelect,
  onClose,
}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay label="Menu" isVisible={isVisible} onClose={onClose}>
      <SlideInView
        isVisible={isVisible}
        offsetX={-DRAWER_WIDTH}
        style={[styles.drawer, {paddingTop: top, paddingBottom: bottom}]}
        onAccessibilityEscape={onClose}>
        <Row gap="md" style={styles.section}>
          <Avatar name={memberName} size={SIZES.touchTarget} isAccent />
          <View style={styles.fill}>
            <Text variant="subheading" numberOfLines={2}>
              {memberName}
            </Text>
            <Text variant="caption" color="textSecondary">
              {roleLabel}
            </Text>
          </View>
          <IconButton
            icon={X}
            label="Close menu"
            color="textSecondary"
            style={styles.outdented}
            onPress={onClose}
          />
        </Row>
        <Divider />
        <ScrollView
          style={styles.outdented}
          contentContainerStyle={styles.items}>
          {items.map(({name, label, icon, badge}) => (
            <Pressable
              key={name}
              aria-label={label}
              accessibilityHint={badge?.label}
              style={[styles.item, name === activeName && styles.activeItem]}
              onPress={() => onSelect(name)}>
              <Icon icon={icon} size={ICON_SIZES.xl} color="primary" />
              <Text variant="largeMedium" style={styles.fill}>
                {label}
              </Text>
              {badge && <Badge {...badge} />}
            </Pressable>
          ))}
        </ScrollView>
        <Divider />
        <Row style={styles.section}>
          <Icon icon={status.icon} size={ICON_SIZES.md} color="textSecondary" />
          <Text variant="caption" color="textSecondary">
            {status.text}
          </Text>
        </Row>
      </SlideInView>
    </Overlay>
  );
};

const useStyles = createThemedStyles(colors => ({
  drawer: {
    flex: 1,
    width: DRAWER_WIDTH,
    paddingHorizontal: SPACING.xl,
    borderTopRightRadius: RADII.sheet,
    borderBottomRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  section: {paddingVertical: SPACING.lg},
  fill: {flex: 1},
  outdented: {marginHorizontal: -SPACING.md},
  items: {paddingVertical: SPACING.sm},
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 54,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.chip,
  },
  activeItem: {backgroundColor: colors.band},
}));

export default MoreDrawer;
