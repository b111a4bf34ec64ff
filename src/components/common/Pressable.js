import {useRef} from 'react';
import {Pressable as NativePressable, StyleSheet} from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 350;

/**
 * The base of every control. A button ignores the second press of a double
 * tap, unless `isRepeatable`, and any press while the promise returned by
 * `onPress` is pending.
 */
const Pressable = ({
  role = 'button',
  isRepeatable,
  onPress,
  style,
  ...props
}) => {
  const lastPressTimeRef = useRef(-Infinity);
  const isPendingRef = useRef(false);

  const handleButtonPress = event => {
    const elapsedMs = event?.timeStamp - lastPressTimeRef.current;
    const isDoubleTap = elapsedMs > 0 && elapsedMs < DOUBLE_TAP_INTERVAL_MS;
    if ((isDoubleTap && !isRepeatable) || isPendingRef.current) {
      return;
    }
    lastPressTimeRef.current = event?.timeStamp;
    const result = onPress?.();
    if (result?.finally) {
      isPendingRef.current = true;
      result.finally(() => {
        isPendingRef.current = false;
      });
    }
  };

  return (
    <NativePressable
      role={role}
      onPress={role === 'button' ? handleButtonPress : () => onPress()}
      style={({pressed}) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
});

export default Pressable;
