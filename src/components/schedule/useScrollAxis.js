import {useMemo} from 'react';
import {
  clamp,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useSharedValue,
} from 'react-native-reanimated';

const EDGE_SIZE = 40;
const DEAD_ZONE_SIZE = 12;
const MAX_POINTS_PER_MS = 0.5;

/**
 * Tracks one `Animated.ScrollView` on the UI thread. Returns its props and
 * `{offset, autoScroll}`.
 */
export function useScrollAxis({isHorizontal}) {
  const ref = useAnimatedRef();
  const offset = useSharedValue(0);
  const viewportSize = useSharedValue(0);
  const contentSize = useSharedValue(0);

  const scrollProps = {
    ref,
    horizontal: isHorizontal,
    onScroll: useAnimatedScrollHandler(({contentOffset}) => {
      offset.set(isHorizontal ? contentOffset.x : contentOffset.y);
    }),
    onLayout: ({nativeEvent: {layout}}) =>
      viewportSize.set(isHorizontal ? layout.width : layout.height),
    onContentSizeChange: (width, height) =>
      contentSize.set(isHorizontal ? width : height),
  };

  const axis = useMemo(() => {
    /**
     * Scrolls while the pointer's viewport `position` is at an edge. The speed is
     * capped by its `translation` towards that edge, so that a drag which begins
     * there does not scroll by itself.
     */
    function autoScroll({position, translation}, elapsedMs) {
      'worklet';
      const depth =
        translation < 0
          ? EDGE_SIZE - position
          : position + EDGE_SIZE - viewportSize.get();
      const speedRatio =
        Math.min(depth, Math.abs(translation) - DEAD_ZONE_SIZE, EDGE_SIZE) /
        EDGE_SIZE;
      const maxOffset = contentSize.get() - viewportSize.get();
      if (speedRatio > 0 && maxOffset > 0) {
        const distance =
          Math.sign(translation) * speedRatio * MAX_POINTS_PER_MS * elapsedMs;
        const nextOffset = clamp(offset.get() + distance, 0, maxOffset);
        offset.set(nextOffset);
        scrollTo(
          ref,
          isHorizontal ? nextOffset : 0,
          isHorizontal ? 0 : nextOffset,
          false,
        );
      }
    }
    return {offset, autoScroll};
  }, [contentSize, isHorizontal, offset, ref, viewportSize]);

  return [scrollProps, axis];
}
