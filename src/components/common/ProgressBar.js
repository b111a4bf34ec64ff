import {View} from 'react-native';
import {createThemedStyles, RADII, useColor} from '~theme';

/** `progress` is clamped to the range 0 to 1. `label` is for screen readers. */
const ProgressBar = ({progress, label, color = 'primary'}) => {
  const styles = useStyles();
  const backgroundColor = useColor(color);
  const percent = Math.round(Math.min(Math.max(progress || 0, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}>
      <View style={[styles.fill, {width: `${percent}%`, backgroundColor}]} />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  track: {borderRadius: RADII.pill, backgroundColor: colors.border},
  fill: {height: 8, borderRadius: RADII.pill},
}));

export default ProgressBar;
