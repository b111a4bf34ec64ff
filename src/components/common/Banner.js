import {StyleSheet, View} from 'react-native';
import {ICON_SIZES, RADII, SIZES, SPACING, TONES} from '~theme';
import Icon from './Icon';
import Pressable from './Pressable';
import Text from './Text';

/** A full-width strip that sits directly under the header. */
const Banner = ({icon, text, tone = 'orange', onPress}) => {
  const Container = onPress ? Pressable : View;
  const {text: color, fill} = TONES[tone];
  return (
    <Container
      aria-live="polite"
      style={[
        styles.banner,
        onPress && styles.pressable,
        {backgroundColor: fill},
      ]}
      onPress={onPress}>
      <Icon icon={icon} size={ICON_SIZES.xs} color={color} />
      <Text variant="captionMedium" color={color}>
        {text}
      </Text>
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minHeight: RADII.header + 30,
    marginTop: -RADII.header,
    paddingTop: RADII.header,
    paddingHorizontal: SPACING.gutter,
  },
  pressable: {minHeight: RADII.header + SIZES.touchTarget},
});

export default Banner;
