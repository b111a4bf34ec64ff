import {useState} from 'react';
import {useWindowDimensions} from 'react-native';
import {useAnimatedReaction} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

const OVERSCAN_COLUMN_COUNT = 2;

/** Returns the range `[startIndex, endIndex)` of the columns near the viewport. */
export function useColumnWindow(scrollOffset, columnWidth) {
  const visibleCount = Math.ceil(useWindowDimensions().width / columnWidth);
  const [firstIndex, setFirstIndex] = useState(0);

  useAnimatedReaction(
    () => Math.floor(scrollOffset.get() / columnWidth),
    (index, previousIndex) => {
      if (index !== previousIndex) {
        scheduleOnRN(setFirstIndex, index);
      }
    },
  );

  return {
    startIndex: Math.max(0, firstIndex - OVERSCAN_COLUMN_COUNT),
    endIndex: firstIndex + visibleCount + OVERSCAN_COLUMN_COUNT,
  };
}
