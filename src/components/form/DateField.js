import {lightFormat} from 'date-fns/lightFormat';
import Calendar from 'lucide-react-native/icons/calendar';
import {useAdapters} from '~context/AdaptersContext';
import {formatDate} from '~domain/dates/format';
import DatePickerField from './DatePickerField';

/** Holds a `YYYY-MM-DD` date. */
const DateField = ({locale, ...props}) => {
  const {clock} = useAdapters();
  return (
    <DatePickerField
      mode="date"
      trailingIcon={Calendar}
      formatValue={date => formatDate(date, {locale})}
      getInitialValue={() => lightFormat(clock.now(), 'yyyy-MM-dd')}
      {...props}
    />
  );
};

export default DateField;
