import {useEffect, useLayoutEffect, useRef} from 'react';
import {Modal, Pressable, StyleSheet, View} from 'react-native';
import {createThemedStyles} from '~theme';

// Modal's `onDismiss` is iOS-only, but every platform unmounts the children
// once the modal is dismissed.
const UnmountListener = ({callbackRef}) => {
  useEffect(() => () => callbackRef.current?.(), [callbackRef]);
  return null;
};

/**
 * A modal over a dimmed backdrop. The backdrop and Android's back button call
 * `onClose`. `onClosed` runs after dismissal, when iOS can present again. It
 * takes no input while it fades out, so a double tap acts once.
 */
const Overlay = ({label, isVisible, onClose, onClosed, children}) => {
  const styles = useStyles();
  const onClosedRef = useRef(onClosed);
  useLayoutEffect(() => {
    onClosedRef.current = onClosed;
  });

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={`${label} dialog`}
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      visible={isVisible}
      onRequestClose={() => isVisible && onClose()}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.backdrop}
        onPress={() => onClose()}
      />
      {children}
      {!isVisible && (
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      )}
      <UnmountListener callbackRef={onClosedRef} />
    </Modal>
  );
};

const useStyles = createThemedStyles(colors => ({
  backdrop: {...StyleSheet.absoluteFill, backgroundColor: colors.backdrop},
}));

export default Overlay;
