import {StyleSheet, View} from 'react-native';
import {ICON_SIZES, RADII, TILE_SIZES, TONES, useTheme} from '~theme';
import Icon from './Icon';

const ICON_SIZE_RATIO = 0.48;

/** An icon on a tinted square or circle. `tone` is a key of TONES. */
const IconTile = ({icon, tone, size = TILE_SIZES.md, isRound}) => {
  const {colors} = useTheme();
  const {text, fill} = TONES[tone] ?? {text: colors.primary, fill: colors.band};
  const borderRadius = isRound ? RADII.pill : size / 4;
  return (
    <View
      style={[
        styles.tile,
        {width: size, height: size, borderRadius, backgroundColor: fill},
      ]}>
      <Icon
        icon={icon}
        size={Math.max(ICON_SIZES.sm, Math.round(size * ICON_SIZE_RATIO))}
        color={text}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
