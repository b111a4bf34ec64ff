import {useMemo, useState} from 'react';
import {useSharedValue} from 'react-native-reanimated';
import {getMovedBooking} from '~domain/schedule/buildSchedule';
import {SNAP_HEIGHT} from '~domain/schedule/dayLayout';

/**
 * Returns the `controller` that the blocks and the preview share, and
 * `activeDrag`: null, or the dragged `block` with its `movedWorkOrder`.
 *
 * The pointer is tracked on the UI thread. React renders only when the snapped
 * target changes.
 */
export function useGridDrag({schedule, columnWidth, xAxis, yAxis}) {
  const [draggedKey, setDraggedKey] = useState(null);
  const [dragTarget, setDragTarget] = useState(null);
  // For each axis, the pointer's viewport `position` and its `translation`, and
  // the `initialScrollOffset` at the start of the drag.
  const pointer = useSharedValue(null);

  const controller = useMemo(() => {
    /** Returns the distance dragged over the content, including auto-scroll. */
    function getDisplacement() {
      'worklet';
      const {x, y} = pointer.get();
      return {
        x: x.translation + xAxis.offset.get() - x.initialScrollOffset,
        y: y.translation + yAxis.offset.get() - y.initialScrollOffset,
      };
    }

    function getTarget() {
      'worklet';
      const contentX = pointer.get().x.position + xAxis.offset.get();
      return {
        columnIndex: Math.max(0, Math.floor(contentX / columnWidth)),
        offsetY: Math.round(getDisplacement().y / SNAP_HEIGHT) * SNAP_HEIGHT,
      };
    }

    function startTracking(contentX, contentY) {
      'worklet';
      const startAxis = (contentPosition, {offset}) => ({
        position: contentPosition - offset.get(),
        translation: 0,
        initialScrollOffset: offset.get(),
      });
      pointer.set({
        x: startAxis(contentX, xAxis),
        y: startAxis(contentY, yAxis),
      });
    }

    function trackPointer({translationX, translationY}) {
      'worklet';
      const moveAxis = (state, translation) => ({
        ...state,
        position: state.position - state.translation + translation,
        translation,
      });
      const {x, y} = pointer.get();
      pointer.set({x: moveAxis(x, translationX), y: moveAxis(y, translationY)});
    }

    function autoScroll({timeSincePreviousFrame}) {
      'worklet';
      xAxis.autoScroll(pointer.get().x, timeSincePreviousFrame ?? 0);
      yAxis.autoScroll(pointer.get().y, timeSincePreviousFrame ?? 0);
    }

    return {
      autoScroll,
      getDisplacement,
      getTarget,
      setDraggedKey,
      setDragTarget,
      startTracking,
      trackPointer,
    };
  }, [columnWidth, pointer, xAxis, yAxis]);

  // A change from another device can remove the block during the drag.
  const block = schedule.blocks.find(({key}) => key === draggedKey);
  const activeDrag = block
    ? {
        block,
        movedWorkOrder: {
          ...block.workOrder,
          ...getMovedBooking(schedule, block, dragTarget),
        },
      }
    : null;

  return {controller, activeDrag};
}
