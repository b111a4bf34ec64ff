import {useState} from 'react';
import {buildFormValues, getFieldsFromQuote} from '~domain/workOrders/form';
import {useMembers} from '~hooks/members/useMembers';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useGetNow} from '~hooks/store/useTime';

/** Returns the form's values at the time it opened, from `workOrder` or `params`. */
export function useInitialValues(workOrder, params) {
  const {timeZone} = useBusiness();
  const getNow = useGetNow();
  const {activeMembers} = useMembers();
  const quote = useRecord('quotes', params.quoteId);
  const client = useRecord('clients', quote?.clientId ?? params.clientId);

  const [initialValues] = useState(() => {
    // An owner who works alone is assigned by default.
    const defaultAssigneeIds =
      activeMembers.length === 1 ? [activeMembers[0].id] : [];
    const source = workOrder ?? {
      ...params,
      ...(quote && getFieldsFromQuote(quote)),
      address: client?.address,
      assigneeIds: params.assigneeIds ?? defaultAssigneeIds,
    };
    return buildFormValues(source, {now: getNow(), timeZone});
  });
  return initialValues;
}
