import {StyleSheet, View} from 'react-native';
import {SPACING} from '~theme';
import Card from './Card';
import IconTile from './IconTile';
import Text from './Text';

const ICON_SIZE = 28;
const MAX_LARGE_VALUE_LENGTH = 10;

const MetricCard = ({label, value, valueColor, caption, icon, onPress}) => (
  <Card
    accessible
    aria-label={[label, value, caption].join(', ')}
    style={styles.card}
    onPress={onPress}>
    <View style={styles.icon}>
      <IconTile icon={icon} size={ICON_SIZE} />
    </View>
    <Text variant="captionMedium" color="textSecondary" style={styles.label}>
      {label}
    </Text>
    <Text
      variant={
        String(value).length > MAX_LARGE_VALUE_LENGTH ? 'heading' : 'title'
      }
      color={valueColor}
      numberOfLines={1}
      adjustsFontSizeToFit>
      {value}
    </Text>
    <Text variant="small" color="textSecondary">
      {caption}
    </Text>
  </Card>
);

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingVertical: SPACING.md,
  },
  icon: {position: 'absolute', top: SPACING.sm, right: SPACING.sm},
  label: {marginRight: ICON_SIZE - SPACING.xs, marginBottom: SPACING.xxs},
});

export default MetricCard;
