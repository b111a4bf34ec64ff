import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {StyleSheet, View} from 'react-native';
import {ICON_SIZES, SIZES, SPACING} from '~theme';
import Icon from './Icon';
import IconTile from './IconTile';
import Pressable from './Pressable';
import Text from './Text';

/**
 * From left to right: an `icon` tile or a `leading` element, `title` over
 * `subtitle` and a `footer` element, a bold `value`, a `trailing` element and a
 * chevron.
 */
const ListRow = ({
  icon,
  leading,
  title,
  titleColor,
  subtitle,
  footer,
  value,
  trailing,
  onPress,
  hasChevron = Boolean(onPress) && !trailing,
  style,
  ...props
}) => {
  const Container = onPress ? Pressable : View;
  return (
    <Container style={[styles.row, style]} onPress={onPress} {...props}>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <Text variant="bodyMedium" color={titleColor} numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
        {footer}
      </View>
      {value ? <Text variant="bodyStrong">{value}</Text> : null}
      {trailing}
      {hasChevron && (
        <Icon icon={ChevronRight} size={ICON_SIZES.md} color="textSecondary" />
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZES.button,
    paddingVertical: SPACING.control,
  },
  texts: {flex: 1},
});

export default ListRow;
