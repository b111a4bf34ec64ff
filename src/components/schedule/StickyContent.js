import Animated, {clamp, useAnimatedStyle} from 'react-native-reanimated';

export const MIN_STICKY_BLOCK_HEIGHT = 160;
const CONTENT_HEIGHT = 112;

/** Keeps a tall block's text in view while its top is scrolled out. */
const StickyContent = ({frame: {top, height}, scrollOffset, children}) => {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateY: clamp(scrollOffset.get() - top, 0, height - CONTENT_HEIGHT)},
    ],
  }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
};

export default StickyContent;
