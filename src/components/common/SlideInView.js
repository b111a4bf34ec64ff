import {useEffect} from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = {duration: 240, easing: Easing.out(Easing.cubic)};

/** Slides in from the given offset, and back while `isVisible` is false. */
const SlideInView = ({
  isVisible,
  offsetX = 0,
  offsetY = 0,
  style,
  ...props
}) => {
  const hiddenFraction = useSharedValue(1);
  useEffect(() => {
    hiddenFraction.value = withTiming(isVisible ? 0 : 1, TIMING);
  }, [hiddenFraction, isVisible]);

  const slideStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: hiddenFraction.value * offsetX},
      {translateY: hiddenFraction.value * offsetY},
    ],
  }));
  return <Animated.View style={[style, slideStyle]} {...props} />;
};

export default SlideInView;
