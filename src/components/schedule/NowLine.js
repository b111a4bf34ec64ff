import {View} from 'react-native';
import {getTimeOffset} from '~domain/schedule/dayLayout';
import {useNow} from '~hooks/store/useTime';
import {createThemedStyles, RADII} from '~theme';

const DOT_SIZE = 10;

/** Renders nothing unless the current time is within `dayRange`. */
const NowLine = ({dayRange}) => {
  const styles = useStyles();
  const now = useNow();
  if (now < dayRange.start || now >= dayRange.end) {
    return null;
  }
  return (
    <View
      style={[
        styles.marker,
        {top: getTimeOffset(now, dayRange) - DOT_SIZE / 2},
      ]}>
      <View style={styles.dot} />
      <View style={styles.line} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  marker: {
    position: 'absolute',
    left: 0,
    right: 0,
    zIndex: 2,
    flexDirection: 'row',
    alignItems: 'center',
    pointerEvents: 'none',
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.tabIndicator,
  },
  line: {flex: 1, height: 2, backgroundColor: colors.tabIndicator},
}));

export default NowLine;
