import {useSelector} from 'react-redux';
import {
  selectIsUnsynced,
  selectRecord,
  selectRecords,
} from '~redux/selectors/records';
import {useFocusedSelector} from './useFocusedSelector';

/** Returns null if the record is missing or deleted, or `recordId` is null. */
export function useRecord(table, recordId) {
  return useSelector(state => selectRecord(state, table, recordId));
}

/** Returns a table's records, unsorted. The array is shared: do not mutate it. */
export function useRecords(table) {
  return useFocusedSelector(state => selectRecords(state, table));
}

export function useIsUnsynced(table, recordId) {
  return useSelector(state => selectIsUnsynced(state, table, recordId));
}
