import Move from 'lucide-react-native/icons/move';
import {useCallback} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {Icon} from '~components/common';
import {formatBlockTime} from '~domain/schedule/format';
import {createThemedStyles, ICON_SIZES, RADII, SPACING} from '~theme';
import BlockContent from './BlockContent';
import {getBlockFrame} from './metrics';

/** The card under the pointer. While mounted, it auto-scrolls and reports the target. */
const DragPreview = ({block, movedWorkOrder, grid}) => {
  const styles = useStyles();
  const {autoScroll, getDisplacement, getTarget, setDragTarget} =
    grid.controller;
  const displacement = useSharedValue({x: 0, y: 0});
  const reportedTarget = useSharedValue({});

  useFrameCallback(
    useCallback(
      frameInfo => {
        'worklet';
        autoScroll(frameInfo);
        displacement.set(getDisplacement());
        const target = getTarget();
        const {columnIndex, offsetY} = reportedTarget.get();
        if (target.columnIndex !== columnIndex || target.offsetY !== offsetY) {
          reportedTarget.set(target);
          scheduleOnRN(setDragTarget, target);
        }
      },
      [
        autoScroll,
        displacement,
        getDisplacement,
        getTarget,
        reportedTarget,
        setDragTarget,
      ],
    ),
  );

  const animatedStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: displacement.get().x},
      {translateY: displacement.get().y},
    ],
  }));

  const {business, columnWidth, view} = grid;
  const frame = getBlockFrame(
    {...block, laneIndex: 0, laneCount: 1},
    columnWidth,
  );
  // A drag in the week view changes the date and keeps the time.
  const timeText = formatBlockTime(
    view === 'day' ? movedWorkOrder : block.workOrder,
    {dayRange: block.dayRange, view},
    business,
  );

  return (
    <Animated.View aria-hidden style={[styles.preview, frame, animatedStyle]}>
      <BlockContent
        workOrder={movedWorkOrder}
        timeText={timeText}
        color="onPrimary"
        frame={frame}
      />
      <View style={styles.icon}>
        <Icon icon={Move} size={ICON_SIZES.xs} color="onPrimary" />
      </View>
    </Animated.View>
  );
};

const useStyles = createThemedStyles(colors => ({
  preview: {
    position: 'absolute',
    zIndex: 3,
    pointerEvents: 'none',
    borderRadius: RADII.button,
    backgroundColor: colors.primary,
    boxShadow: `0 8px 16px -4px ${colors.backdrop}`,
  },
  icon: {position: 'absolute', right: SPACING.xs, bottom: SPACING.xs},
}));

export default DragPreview;
