import {useState} from 'react';
import {Pressable, Screen} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import GridText from '~components/schedule/GridText';
import ScheduleGrid from '~components/schedule/ScheduleGrid';
import ScheduleToolbar from '~components/schedule/ScheduleToolbar';
import {useScheduleActions} from '~components/schedule/useScheduleActions';
import {getEpochMs} from '~domain/dates/calendar';
import {formatDate} from '~domain/dates/format';
import {WORKDAY_START_TIME} from '~domain/schedule/ranges';
import {formatCount, joinDetails} from '~domain/text';
import {useIsOwner} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {useSchedule} from '~hooks/workOrders/useSchedule';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';

const CURRENT_PERIOD_LABELS = {day: 'today', week: 'this week'};

const ScheduleScreen = () => {
  const styles = useStyles();
  const business = useBusiness();
  const isOwner = useIsOwner();
  const today = useToday();
  const [view, setView] = useState('day');
  // Null follows `today` past midnight.
  const [selectedDate, setSelectedDate] = useState(null);
  const date = selectedDate ?? today;
  const schedule = useSchedule(view, date);
  const {actions, lastMove} = useScheduleActions();

  const includesToday = schedule.rows.some(row => row.date === today);
  const jobCountText = formatCount(schedule.workOrders.length, 'job');

  const selectDate = nextDate =>
    setSelectedDate(nextDate === today ? null : nextDate);

  const openDay = nextDate => {
    selectDate(nextDate);
    setView('day');
  };

  const createWorkOrder = () =>
    actions.openForm(
      selectedDate
        ? {start: getEpochMs(date, WORKDAY_START_TIME, business.timeZone)}
        : {},
    );

  return (
    <Screen
      isScrollable={false}
      header={
        <TabScreenHeader
          title="Schedule"
          subtitle={
            includesToday
              ? `${jobCountText} ${CURRENT_PERIOD_LABELS[view]}`
              : joinDetails(
                  jobCountText,
                  formatDate(date, business, 'monthYear'),
                )
          }
          actions={
            !includesToday && (
              <Pressable
                style={styles.todayButton}
                onPress={() => selectDate(today)}>
                <GridText variant="captionMedium" color="onHeader">
                  Today
                </GridText>
              </Pressable>
            )
          }
          createAction={
            isOwner && {label: 'New work order', onPress: createWorkOrder}
          }
        />
      }>
      <ScheduleToolbar
        view={view}
        date={date}
        onChangeView={setView}
        onChangeDate={selectDate}
      />
      <ScheduleGrid
        schedule={schedule}
        actions={actions}
        lastMove={lastMove}
        onOpenDay={openDay}
      />
    </Screen>
  );
};

const useStyles = createThemedStyles(colors => ({
  todayButton: {
    height: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.card,
    borderWidth: 1,
    borderColor: colors.headerOutline,
    borderRadius: RADII.pill,
  },
}));

export default ScheduleScreen;
