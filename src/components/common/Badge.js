import {StyleSheet} from 'react-native';
import {ICON_SIZES, RADII, SPACING, TONES} from '~theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

/** A short `label` on a rounded background. `tone` is a key of TONES. */
const Badge = ({label, tone = 'grey', icon}) => {
  const {text: color, fill} = TONES[tone];
  return (
    <Row gap="xs" style={[styles.badge, {backgroundColor: fill}]}>
      {icon && <Icon icon={icon} size={ICON_SIZES.xxs} color={color} />}
      <Text variant="smallStrong" color={color}>
        {label}
      </Text>
    </Row>
  );
};

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: SPACING.control,
    paddingVertical: 3,
    borderRadius: RADII.pill,
  },
});

export default Badge;
