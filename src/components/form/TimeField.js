import Clock from 'lucide-react-native/icons/clock';
import {formatTime} from '~domain/dates/format';
import DatePickerField from './DatePickerField';

const INITIAL_TIME = '09:00';

/** Holds an `HH:mm` time. */
const TimeField = ({locale, ...props}) => (
  <DatePickerField
    mode="time"
    trailingIcon={Clock}
    formatValue={time =>
      formatTime(Date.parse(`2000-01-01T${time}:00Z`), {
        locale,
        timeZone: 'UTC',
      })
    }
    getInitialValue={() => INITIAL_TIME}
    {...props}
  />
);

export default TimeField;
