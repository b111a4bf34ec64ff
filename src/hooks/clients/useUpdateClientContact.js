import {useStore} from 'react-redux';
import {filterByOutdatedContact} from '~domain/workOrders/clientContact';
import {getClientContactFields} from '~domain/workOrders/form';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {selectRecords} from '~redux/selectors/records';

/** Returns a function that copies a client's name and phone to their open work orders. */
export function useUpdateClientContact() {
  const store = useStore();
  const {updateRecord} = useRecordWriter();

  return function updateClientContact(client) {
    const workOrders = selectRecords(store.getState(), 'workOrders');
    const changes = {clientId: client.id, ...getClientContactFields(client)};
    for (const {id} of filterByOutdatedContact(workOrders, client)) {
      updateRecord('workOrders', id, changes);
    }
  };
}
