import {View} from 'react-native';
import {createThemedStyles, RADII, TILE_SIZES} from '~theme';
import Text from './Text';

function getInitials(name) {
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return [first, others.pop()].join('').toUpperCase();
}

const Avatar = ({name, size = TILE_SIZES.md, isAccent}) => {
  const styles = useStyles();
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        isAccent && styles.accent,
        {width: size, height: size},
      ]}>
      <Text
        variant={size < 40 ? 'smallStrong' : 'bodyStrong'}
        color={isAccent ? 'onAccent' : 'onMuted'}
        allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.border,
  },
  accent: {backgroundColor: colors.accent},
}));

export default Avatar;
