import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {SPACING, TILE_SIZES, TYPOGRAPHY} from '~theme';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

const CHARACTER_WIDTH_EM = 0.6;

/** Returns the largest variant in which `value` fits a half-width card. */
function getValueVariant(value, windowWidth) {
  const availableWidth =
    (windowWidth - SPACING.md) / 2 - SPACING.gutter - 2 * SPACING.card;
  const maxFontSize =
    availableWidth / (String(value).length * CHARACTER_WIDTH_EM);
  return (
    ['title', 'heading', 'bodyStrong'].find(
      variant => TYPOGRAPHY[variant].fontSize <= maxFontSize,
    ) ?? 'captionStrong'
  );
}

const MetricCard = ({label, value, valueColor, caption, icon, onPress}) => {
  const {width} = useWindowDimensions();
  return (
    <Card
      accessible
      aria-label={[label, value, caption].join(', ')}
      style={styles.card}
      onPress={onPress}>
      <View style={styles.icon}>
        <IconTile icon={icon} size={TILE_SIZES.xs} />
      </View>
      <Text variant="captionMedium" color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant={getValueVariant(value, width)}
        color={valueColor}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.value}>
        {value}
      </Text>
      <Text variant="small" color="textSecondary">
        {caption}
      </Text>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {flexGrow: 1, paddingVertical: SPACING.md},
  icon: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
  label: {flexGrow: 1, marginRight: TILE_SIZES.xs - SPACING.xs},
  value: {lineHeight: TYPOGRAPHY.title.lineHeight},
});

export default MetricCard;
