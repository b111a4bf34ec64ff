import {memo} from 'react';
import {View} from 'react-native';
import {Pressable} from '~components/common';
import {splitDate} from '~domain/dates/calendar';
import {formatDate} from '~domain/dates/format';
import {formatHour} from '~domain/schedule/format';
import {useBusiness} from '~hooks/store/useBusiness';
import {useToday} from '~hooks/store/useTime';
import {createThemedStyles, RADII, SPACING} from '~theme';
import GridText from './GridText';
import {GUTTER_WIDTH} from './metrics';

/** The hours of the day view, or the dates of the week view. */
const RowLabels = ({view, rows, onOpenDay}) => {
  const styles = useStyles();
  const business = useBusiness();
  const today = useToday();

  const renderHour = ({start, top, height}) => (
    <View key={start} aria-hidden style={{height}}>
      <GridText
        color="textSecondary"
        align="right"
        style={[styles.hour, top > 0 && styles.centeredOnLine]}>
        {formatHour(start, business)}
      </GridText>
    </View>
  );

  const renderDate = ({date, height}) => (
    <Pressable
      key={date}
      aria-label={formatDate(date, business, 'longWeekday')}
      style={[styles.date, {height}]}
      onPress={() => onOpenDay(date)}>
      <GridText color="textSecondary">
        {formatDate(date, business, 'weekday')}
      </GridText>
      <View style={[styles.dayNumber, date === today && styles.today]}>
        <GridText
          variant="bodyStrong"
          color={date === today ? 'onAccent' : 'text'}>
          {splitDate(date).day}
        </GridText>
      </View>
    </Pressable>
  );

  return (
    <View style={styles.gutter}>
      {rows.map(view === 'day' ? renderHour : renderDate)}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  gutter: {width: GUTTER_WIDTH},
  hour: {paddingRight: SPACING.sm},
  centeredOnLine: {marginTop: -SPACING.sm},
  date: {
    alignItems: 'center',
    paddingTop: SPACING.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  dayNumber: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  today: {backgroundColor: colors.accent},
}));

export default memo(RowLabels);
