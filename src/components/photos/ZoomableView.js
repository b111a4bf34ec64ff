import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 20;
const IDENTITY_TRANSFORM = {x: 0, y: 0, scale: 1};

/**
 * Zooms `children` on a pinch or a double tap, and pans them while `isZoomed`.
 * Setting `isZoomed` to false resets the zoom.
 */
const ZoomableView = ({width, height, isZoomed, onZoomChange, children}) => {
  const transform = useSharedValue(IDENTITY_TRANSFORM);

  useEffect(() => {
    if (!isZoomed) {
      transform.set(IDENTITY_TRANSFORM);
    }
  }, [isZoomed, transform]);

  /** Limits the translation, so that the content always covers the viewport. */
  const setTransform = ({x, y, scale}) => {
    'worklet';
    const maxX = (width * (scale - 1)) / 2;
    const maxY = (height * (scale - 1)) / 2;
    transform.set({x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY), scale});
  };

  /** Keeps the content at the viewport point (`focalX`, `focalY`) stationary. */
  const setScale = (nextScale, focalX, focalY) => {
    'worklet';
    const {x, y, scale} = transform.get();
    const growth = nextScale / scale - 1;
    setTransform({
      x: x - (focalX - width / 2 - x) * growth,
      y: y - (focalY - height / 2 - y) * growth,
      scale: nextScale,
    });
  };

  const reportZoom = () => {
    'worklet';
    scheduleOnRN(onZoomChange, transform.get().scale > 1);
  };

  const pinch = usePinchGesture({
    onUpdate: ({scaleChange, focalX, focalY}) => {
      const scale = clamp(transform.get().scale * scaleChange, 1, MAX_SCALE);
      setScale(scale, focalX, focalY);
    },
    onDeactivate: reportZoom,
  });
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({changeX, changeY}) => {
      const {x, y, scale} = transform.get();
      setTransform({x: x + changeX, y: y + changeY, scale});
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: ({x, y}) => {
      setScale(transform.get().scale > 1 ? 1 : DOUBLE_TAP_SCALE, x, y);
      reportZoom();
    },
  });
  const gesture = useSimultaneousGestures(pinch, pan, doubleTap);

  const animatedStyle = useAnimatedStyle(() => {
    const {x, y, scale} = transform.get();
    return {transform: [{translateX: x}, {translateY: y}, {scale}]};
  });

  return (
    <GestureDetector
      gesture={gesture}
      touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.viewport, {width, height}]}>
        <Animated.View style={[styles.content, animatedStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  viewport: {overflow: 'hidden'},
  content: {flex: 1},
});

export default ZoomableView;
