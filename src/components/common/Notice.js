import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import {ICON_SIZES, RADII, SIZES, SPACING, TONES} from '~theme';
import Icon from './Icon';
import Pressable from './Pressable';
import Row from './Row';
import Text from './Text';

const TONE_ICONS = {
  blue: Info,
  grey: Info,
  green: CircleCheck,
  orange: TriangleAlert,
  red: TriangleAlert,
};

/** An inline message. `tone` is a key of TONES, `action` is `{label, onPress}`. */
const Notice = ({
  tone = 'blue',
  icon = TONE_ICONS[tone],
  title,
  message,
  action,
}) => {
  const {text: color, fill} = TONES[tone];
  return (
    <Row
      gap="md"
      role={tone === 'red' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: fill}]}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        {title ? (
          <Text variant="bodyStrong" color={color}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant={title ? 'caption' : 'captionMedium'} color={color}>
            {message}
          </Text>
        ) : null}
      </View>
      {action && (
        <Pressable style={styles.action} onPress={action.onPress}>
          <Text variant="captionStrong" color={color}>
            {action.label}
          </Text>
          <Icon icon={ChevronRight} size={ICON_SIZES.sm} color={color} />
        </Pressable>
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  notice: {paddingHorizontal: SPACING.card, borderRadius: RADII.card},
  texts: {flex: 1, paddingVertical: SPACING.md},
  action: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZES.touchTarget,
    maxWidth: '40%',
  },
});

export default Notice;
