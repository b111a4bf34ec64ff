import {View} from 'react-native';
import {useBottomInset} from '~hooks/ui/useBottomInset';
import {CONTENT_COLUMN, createThemedStyles, SPACING} from '~theme';
import Stack from './Stack';

const ScreenFooter = ({band, children}) => {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <View style={[styles.footer, {paddingBottom: bottomInset}]}>
      {band && (
        <View style={styles.band}>
          <Stack gap="xs" style={styles.content}>
            {band}
          </Stack>
        </View>
      )}
      {children && (
        <Stack gap="sm" style={styles.content}>
          {children}
        </Stack>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  footer: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  band: {backgroundColor: colors.band},
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
  },
}));

export default ScreenFooter;
