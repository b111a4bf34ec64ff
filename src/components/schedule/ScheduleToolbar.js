import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {IconButton, Pressable, Row, SegmentedControl} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import {addDaysToDate} from '~domain/dates/calendar';
import {formatDate} from '~domain/dates/format';
import {listWeekDates, WEEK_DAY_COUNT} from '~domain/schedule/ranges';
import {useBusiness} from '~hooks/store/useBusiness';
import {SIZES, SPACING} from '~theme';
import GridText from './GridText';

const VIEW_OPTIONS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
];

const NO_BREAK_SPACE = '\u00A0';

function formatWeek(date, business) {
  const dates = listWeekDates(date);
  return [dates[0], dates.at(-1)]
    .map(weekDate =>
      formatDate(weekDate, business, 'monthDay').replace(' ', NO_BREAK_SPACE),
    )
    .join(' – ');
}

const ScheduleToolbar = ({view, date, onChangeView, onChangeDate}) => {
  const {DatePicker} = useAdapters().components;
  const business = useBusiness();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const stepDayCount = view === 'day' ? 1 : WEEK_DAY_COUNT;
  const label =
    view === 'day'
      ? formatDate(date, business, 'shortWeekday')
      : formatWeek(date, business);

  return (
    <Row justify="space-between" gap="xxs" style={styles.toolbar}>
      <View style={styles.stepper}>
        <IconButton
          icon={ChevronLeft}
          label={`Previous ${view}`}
          isRepeatable
          onPress={() => onChangeDate(addDaysToDate(date, -stepDayCount))}
        />
        <Pressable
          aria-label={`${label}, choose a date`}
          style={styles.date}
          onPress={() => setIsPickerOpen(true)}>
          <GridText variant="bodyStrong" align="center" numberOfLines={2}>
            {label}
          </GridText>
        </Pressable>
        <IconButton
          icon={ChevronRight}
          label={`Next ${view}`}
          isRepeatable
          onPress={() => onChangeDate(addDaysToDate(date, stepDayCount))}
        />
      </View>
      <SegmentedControl
        options={VIEW_OPTIONS}
        value={view}
        onChange={onChangeView}
      />
      {isPickerOpen && (
        <DatePicker
          mode="date"
          value={date}
          onConfirm={selectedDate => {
            setIsPickerOpen(false);
            onChangeDate(selectedDate);
          }}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  toolbar: {paddingVertical: SPACING.sm, paddingRight: SPACING.gutter},
  stepper: {flexDirection: 'row', alignItems: 'center', flexShrink: 1},
  date: {
    flexShrink: 1,
    minWidth: 88,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
  },
});

export default ScheduleToolbar;
