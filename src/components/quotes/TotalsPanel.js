import {View} from 'react-native';
import {createThemedStyles, RADII, SPACING} from '~theme';

/** The background of totals that are not in a screen's footer. */
const TotalsPanel = ({children}) => {
  const styles = useStyles();

  return <View style={styles.panel}>{children}</View>;
};

const useStyles = createThemedStyles(colors => ({
  panel: {
    gap: SPACING.xxs,
    padding: SPACING.card,
    borderRadius: RADII.card,
    backgroundColor: colors.band,
  },
}));

export default TotalsPanel;
