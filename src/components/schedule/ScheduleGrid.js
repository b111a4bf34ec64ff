import {useEffect, useEffectEvent, useMemo} from 'react';
import {useWindowDimensions, View} from 'react-native';
import Animated from 'react-native-reanimated';
import {getMovedBooking} from '~domain/schedule/buildSchedule';
import {findWorkOrderConflicts} from '~domain/schedule/conflicts';
import {useIsOwner} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, SPACING} from '~theme';
import ColumnHeaders from './ColumnHeaders';
import DragPreview from './DragPreview';
import GridCells from './GridCells';
import WorkOrderBlock from './WorkOrderBlock';
import {getColumnWidth} from './metrics';
import NowLine from './NowLine';
import RowLabels from './RowLabels';
import ScheduleNotices, {NOTICE_INSET} from './ScheduleNotices';
import {useColumnWindow} from './useColumnWindow';
import {useGridDrag} from './useGridDrag';
import {useScrollAxis} from './useScrollAxis';

const ScheduleGrid = ({schedule, actions, lastMove, onOpenDay}) => {
  const styles = useStyles();
  const business = useBusiness();
  const dimensions = useWindowDimensions();
  const isEditable = useIsOwner();
  const {view, date, range, rows, columns, blocks} = schedule;
  const columnWidth = getColumnWidth(dimensions, columns.length);
  const [xScrollProps, xAxis] = useScrollAxis({isHorizontal: true});
  const [yScrollProps, yAxis] = useScrollAxis({isHorizontal: false});
  const {controller, activeDrag} = useGridDrag({
    schedule,
    columnWidth,
    xAxis,
    yAxis,
  });

  const {startIndex, endIndex} = useColumnWindow(xAxis.offset, columnWidth);
  // Unmounting the dragged block would end its gesture.
  const mountedBlocks = blocks.filter(
    block =>
      block === activeDrag?.block ||
      (block.columnIndex >= startIndex && block.columnIndex < endIndex),
  );

  const scrollToInitialOffset = useEffectEvent(() => {
    const y = Math.max(0, schedule.initialOffset - SPACING.lg);
    yScrollProps.ref.current.scrollTo({y, animated: false});
  });
  useEffect(() => {
    scrollToInitialOffset();
  }, [date, view]);

  // Stable during a drag, so that only the blocks whose state changes render.
  const grid = useMemo(
    () => ({
      actions,
      business,
      columnWidth,
      controller,
      isEditable,
      view: schedule.view,
      scrollOffset: yAxis.offset,
      dropBlock: (block, target) =>
        actions.moveWorkOrder(
          block.workOrder,
          getMovedBooking(schedule, block, target),
        ),
    }),
    [actions, business, columnWidth, controller, isEditable, schedule, yAxis],
  );

  const conflictsWithDrag = ({workOrder, columnIndex}) =>
    activeDrag !== null &&
    findWorkOrderConflicts(activeDrag.movedWorkOrder, [workOrder]).some(
      ({memberIds}) => memberIds.includes(columns[columnIndex].id),
    );

  return (
    <View style={styles.grid}>
      <ColumnHeaders
        columns={columns}
        columnWidth={columnWidth}
        scrollOffset={xAxis.offset}
      />
      <Animated.ScrollView
        {...yScrollProps}
        contentContainerStyle={styles.content}>
        <RowLabels view={view} rows={rows} onOpenDay={onOpenDay} />
        <Animated.ScrollView {...xScrollProps} bounces={false}>
          <View style={{width: columns.length * columnWidth}}>
            {mountedBlocks.map(block => (
              <WorkOrderBlock
                key={block.key}
                block={block}
                columnName={columns[block.columnIndex].name}
                hasConflict={block.hasConflict || conflictsWithDrag(block)}
                isDragged={block === activeDrag?.block}
                grid={grid}
              />
            ))}
            <GridCells
              startIndex={startIndex}
              endIndex={endIndex}
              rows={rows}
              columns={columns}
              columnWidth={columnWidth}
              business={business}
              onBook={isEditable ? actions.bookSlot : null}
            />
            {view === 'day' && <NowLine dayRange={range} />}
            {activeDrag && <DragPreview {...activeDrag} grid={grid} />}
          </View>
        </Animated.ScrollView>
      </Animated.ScrollView>
      <ScheduleNotices
        schedule={schedule}
        activeDrag={activeDrag}
        lastMove={lastMove}
        actions={actions}
      />
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  grid: {flex: 1, backgroundColor: colors.card},
  content: {flexDirection: 'row', paddingBottom: NOTICE_INSET},
}));

export default ScheduleGrid;
