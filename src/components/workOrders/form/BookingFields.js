import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {Columns} from '~components/common';
import {DateField, TimeField} from '~components/form';
import ConflictNotice from '~components/schedule/ConflictNotice';
import {
  convertFieldsToInterval,
  convertIntervalToFields,
} from '~domain/workOrders/form';
import {useBusiness} from '~hooks/store/useBusiness';
import AssigneesField from './AssigneesField';

/** The start, end and crew, with the conflict that they would cause. */
const BookingFields = ({form: {control, setValue, trigger}, workOrderId}) => {
  const {locale, timeZone} = useBusiness();
  const [startDate, startTime, endDate, endTime, assigneeIds] = useWatch({
    control,
    name: ['startDate', 'startTime', 'endDate', 'endTime', 'assigneeIds'],
  });
  const {start, end} = convertFieldsToInterval(
    {startDate, startTime, endDate, endTime},
    timeZone,
  );
  const previousStartRef = useRef(start);

  // Moving the start keeps the duration. The end's two fields share one error.
  useEffect(() => {
    const offsetMs = start - previousStartRef.current;
    previousStartRef.current = start;
    if (offsetMs !== 0) {
      const fields = convertIntervalToFields(
        {start, end: end + offsetMs},
        timeZone,
      );
      setValue('endDate', fields.endDate);
      setValue('endTime', fields.endTime);
    } else {
      trigger(['endDate', 'endTime']);
    }
  }, [end, setValue, start, timeZone, trigger]);

  const fieldProps = {control, locale};
  return (
    <>
      <Columns>
        <DateField {...fieldProps} name="startDate" label="Start date" />
        <TimeField {...fieldProps} name="startTime" label="Start time" />
      </Columns>
      <Columns>
        <DateField {...fieldProps} name="endDate" label="End date" />
        <TimeField {...fieldProps} name="endTime" label="End time" />
      </Columns>
      <AssigneesField control={control} />
      <ConflictNotice
        isProposed
        workOrder={{id: workOrderId, start, end, assigneeIds}}
      />
    </>
  );
};

export default BookingFields;
