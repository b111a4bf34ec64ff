import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import {prepareToastTransfer} from '~utils/toast';
import Notice from './Notice';

// Keeps the header's buttons reachable while a toast is shown.
const HEADER_HEIGHT = 72;

const ToastMessage = ({tone, text}) => {
  const styles = useStyles();

  return (
    <View style={styles.toast}>
      <Notice tone={tone} title={text} />
    </View>
  );
};

const TOAST_CONFIG = {
  success: ({text1, isVisible}) =>
    isVisible && <ToastMessage tone="green" text={text1} />,
  error: ({text1, isVisible}) =>
    isVisible && <ToastMessage tone="red" text={text1} />,
};

/** A modal covers the root outlet, so every sheet mounts its own. */
const ToastOutlet = () => {
  const {top} = useSafeAreaInsets();
  useEffect(prepareToastTransfer, []);
  return (
    <Toast config={TOAST_CONFIG} topOffset={top + HEADER_HEIGHT + SPACING.md} />
  );
};

const useStyles = createThemedStyles(colors => ({
  toast: {
    width: '92%',
    maxWidth: SIZES.maxDialogWidth,
    borderRadius: RADII.card,
    boxShadow: `0 6px 18px -6px ${colors.backdrop}`,
  },
}));

export default ToastOutlet;
