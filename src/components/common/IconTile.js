import {StyleSheet, View} from 'react-native';
import {RADII, TONES, useTheme} from '~theme';
import Icon from './Icon';

/** An icon on a tinted square or circle. `tone` is a key of TONES. */
const IconTile = ({icon, tone, size = 40, isRound}) => {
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
        size={Math.max(16, Math.round(size * 0.48))}
        color={text}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  tile: {alignItems: 'center', justifyContent: 'center'},
});

export default IconTile;
