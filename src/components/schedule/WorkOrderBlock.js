import {memo} from 'react';
import {View} from 'react-native';
import {Pressable} from '~components/common';
import {formatBlockTime, formatDateTimeRange} from '~domain/schedule/format';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {createThemedStyles, RADII, SIZES, TONES} from '~theme';
import BlockContent from './BlockContent';
import DragHandle from './DragHandle';
import {getBlockStatus} from './getBlockStatus';
import GridText from './GridText';
import {getBlockFrame} from './metrics';
import StickyContent, {MIN_STICKY_BLOCK_HEIGHT} from './StickyContent';

/** `grid` holds the values that every block shares; see ScheduleGrid. */
const WorkOrderBlock = ({block, columnName, hasConflict, isDragged, grid}) => {
  const styles = useStyles();
  const {business, view, columnWidth, controller, scrollOffset, actions} = grid;
  const {workOrder, dayRange} = block;
  const frame = getBlockFrame(block, columnWidth);
  const status = getBlockStatus(workOrder, hasConflict);
  const {text: color, fill} = TONES[status.tone];
  const timeText = formatBlockTime(workOrder, {dayRange, view}, business);
  const isMovable = grid.isEditable && isWorkOrderOpen(workOrder);
  const hasOutline = hasConflict || block.laneCount > 1;
  // A touch area ends at its parent's, so the wrappers need the same hitSlop.
  const hitSlop = Math.max(0, (SIZES.touchTarget - frame.height) / 2);
  const content = (
    <BlockContent
      workOrder={workOrder}
      timeText={timeText}
      status={status}
      color={color}
      frame={frame}
    />
  );

  const button = (
    <Pressable
      aria-label={[
        workOrder.title,
        columnName,
        formatDateTimeRange(workOrder, business),
        status.label,
      ].join(', ')}
      accessibilityActions={
        isMovable ? [{name: 'reschedule', label: 'Reschedule'}] : []
      }
      hitSlop={hitSlop}
      disabled={isDragged}
      style={[
        styles.button,
        {backgroundColor: fill, borderColor: hasOutline ? color : fill},
      ]}
      onAccessibilityAction={() => actions.editWorkOrder(workOrder)}
      onPress={() => actions.openWorkOrder(workOrder)}>
      {frame.height >= MIN_STICKY_BLOCK_HEIGHT ? (
        <StickyContent frame={frame} scrollOffset={scrollOffset}>
          {content}
        </StickyContent>
      ) : (
        content
      )}
    </Pressable>
  );

  return (
    <View hitSlop={hitSlop} style={[styles.block, frame]}>
      {isMovable || isDragged ? (
        <DragHandle
          hitSlop={hitSlop}
          blockKey={block.key}
          frame={frame}
          controller={controller}
          onDrop={target => grid.dropBlock(block, target)}>
          {button}
        </DragHandle>
      ) : (
        button
      )}
      {isDragged && (
        <View style={styles.origin}>
          <GridText color="textSecondary">Moving from</GridText>
          <GridText color="textSecondary">{timeText}</GridText>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  block: {position: 'absolute', zIndex: 1},
  button: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1.5,
    borderRadius: RADII.button,
  },
  origin: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: RADII.button,
    backgroundColor: colors.page,
  },
}));

export default memo(WorkOrderBlock);
