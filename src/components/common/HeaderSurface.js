import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, createThemedStyles, RADII, SPACING} from '~theme';

/** The navy area behind the status bar. `style` applies to its content. */
const HeaderSurface = ({style, children}) => {
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.surface, {paddingTop: Math.max(top, SPACING.sm)}]}>
      <View style={[styles.content, style]}>{children}</View>
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  surface: {
    backgroundColor: colors.header,
    borderBottomLeftRadius: RADII.header,
    borderBottomRightRadius: RADII.header,
  },
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
}));

export default HeaderSurface;
