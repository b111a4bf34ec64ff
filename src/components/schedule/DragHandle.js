import {StyleSheet, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {scheduleOnRN} from 'react-native-worklets';

const LONG_PRESS_MS = 300;

/** Starts a drag on a long press. `onDrop` receives `{columnIndex, offsetY}`. */
const DragHandle = ({
  blockKey,
  frame,
  hitSlop,
  controller,
  onDrop,
  children,
}) => {
  const {getTarget, setDraggedKey, setDragTarget, startTracking, trackPointer} =
    controller;

  // A click follows the release of a mouse button. The block ignores it only
  // while it is being dragged, so the drag ends in the next task.
  const endDrag = target =>
    setTimeout(() => {
      if (target) {
        onDrop(target);
      }
      setDraggedKey(null);
    });

  const gesture = usePanGesture({
    testID: blockKey,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: event => {
      startTracking(frame.left + event.x, frame.top + event.y);
      scheduleOnRN(setDragTarget, getTarget());
      scheduleOnRN(setDraggedKey, blockKey);
    },
    onUpdate: event => {
      trackPointer(event);
    },
    onDeactivate: event => {
      scheduleOnRN(endDrag, event.canceled ? null : getTarget());
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} hitSlop={hitSlop} style={styles.handle}>
        {children}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({
  handle: {flex: 1},
});

export default DragHandle;
