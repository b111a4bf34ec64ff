// Drag to reorder for a FlashList whose rows have equal heights.
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import {
  createContext,
  useContext,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {Icon} from '~components/common';
import {createThemedStyles, ICON_SIZES, SIZES} from '~theme';

const ReorderContext = createContext(null);

/** Calls `onMove(fromIndex, toIndex)` when a row is dropped at another index. */
export const ReorderProvider = ({rowCount, onMove, children}) => {
  const [drag, setDrag] = useState(null);
  // A new `onMove` must not render every row.
  const onMoveRef = useRef(onMove);
  useLayoutEffect(() => {
    onMoveRef.current = onMove;
  });
  const value = useMemo(
    () => ({drag, setDrag, rowCount, onMoveRef}),
    [drag, rowCount],
  );

  return <ReorderContext value={value}>{children}</ReorderContext>;
};

function getRowOffset(index, {fromIndex, toIndex, offsetY, rowHeight}) {
  if (index === fromIndex) {
    return offsetY;
  }
  if (index > fromIndex && index <= toIndex) {
    return -rowHeight;
  }
  return index < fromIndex && index >= toIndex ? rowHeight : 0;
}

/** The list's `CellRendererComponent`. */
export const ReorderCell = ({index, style, ...props}) => {
  const styles = useStyles();
  const {drag} = useContext(ReorderContext);

  return (
    <View
      {...props}
      style={[
        style,
        styles.cell,
        drag && {transform: [{translateY: getRowOffset(index, drag)}]},
        drag?.fromIndex === index && styles.draggedCell,
      ]}
    />
  );
};

/** Fills its row's height. Screen readers need another way to move the row. */
export const ReorderHandle = ({index}) => {
  const styles = useStyles();
  const {setDrag, rowCount, onMoveRef} = useContext(ReorderContext);
  const [rowHeight, setRowHeight] = useState(SIZES.button);

  const getDrag = ({translationY}) => {
    const offsetY = Math.min(
      Math.max(translationY, -index * rowHeight),
      (rowCount - 1 - index) * rowHeight,
    );
    const toIndex = index + Math.round(offsetY / rowHeight);
    return {fromIndex: index, toIndex, offsetY, rowHeight};
  };

  const gesture = usePanGesture({
    disableReanimated: true,
    // Activates before the list's scroll gesture does.
    minDistance: 1,
    onUpdate: event => setDrag(getDrag(event)),
    onDeactivate: event => {
      const {toIndex} = getDrag(event);
      setDrag(null);
      if (!event.canceled && toIndex !== index) {
        onMoveRef.current(index, toIndex);
      }
    },
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        style={styles.handle}
        onLayout={event => setRowHeight(event.nativeEvent.layout.height)}>
        <Icon icon={GripVertical} size={ICON_SIZES.md} color="textSecondary" />
      </View>
    </GestureDetector>
  );
};

const useStyles = createThemedStyles(colors => ({
  cell: {backgroundColor: colors.card},
  draggedCell: {zIndex: 1, backgroundColor: colors.muted},
  handle: {
    width: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
