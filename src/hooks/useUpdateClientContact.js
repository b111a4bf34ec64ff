import {useStore} from 'react-redux';
import {getClientContactFields} from '~domain/workOrders/form';
import {isWorkOrderOpen} from '~domain/workOrders/listing';
import {selectRecords} from '~redux/selectors/records';
import {useRecordWriter} from './useRecordWriter';

/** Returns a function that copies a client's name and phone to their open work orders. */
export function useUpdateClientContact() {
  const store = useStore();
  const {updateRecord} = useRecordWriter();

  return function updateClientContact(clientId, client) {
    const contact = getClientContactFields(client);
    const isOutdated = workOrder =>
      workOrder.clientId === clientId &&
      Object.keys(contact).some(field => workOrder[field] !== contact[field]);

    selectRecords(store.getState(), 'workOrders')
      .filter(workOrder => isWorkOrderOpen(workOrder) && isOutdated(workOrder))
      .forEach(({id}) =>
        updateRecord('workOrders', id, {clientId, ...contact}),
      );
  };
}
