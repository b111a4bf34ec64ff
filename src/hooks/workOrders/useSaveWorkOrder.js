import {
  convertFieldsToInterval,
  getClientContactFields,
} from '~domain/workOrders/form';
import {getWorkOrderEdit} from '~domain/workOrders/merge';
import {useMember} from '~hooks/members/useMember';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {createId} from '~utils/createId';

/**
 * Returns a function that saves the form and resolves to the work order's id. It
 * edits `workOrder`, converts `quoteId`, or without either creates a work order.
 */
export function useSaveWorkOrder({workOrder, quoteId}) {
  const {timeZone} = useBusiness();
  const member = useMember();
  const {createRecord, updateRecord} = useRecordWriter();
  const convertQuote = useOperation('convertQuoteToWorkOrder', {
    afterReplay: true,
  });

  const applyFormValues = values => ({
    ...workOrder,
    ...values,
    ...convertFieldsToInterval(values, timeZone),
  });

  return async function saveWorkOrder({values, initialValues, client}) {
    const fields = {
      ...applyFormValues(values),
      ...getClientContactFields(client),
    };
    if (workOrder) {
      const edit = getWorkOrderEdit(applyFormValues(initialValues), fields);
      updateRecord('workOrders', workOrder.id, edit);
      return workOrder.id;
    }

    const content = getWorkOrderEdit({}, fields);
    if (values.note !== '') {
      content.newNote = {
        id: createId(),
        text: values.note,
        authorId: member.id,
      };
    }
    return quoteId
      ? (await convertQuote({...content, quoteId})).workOrderId
      : createRecord('workOrders', content);
  };
}
