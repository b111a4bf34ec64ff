import {bindActionCreators} from '@reduxjs/toolkit';
import {useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {createRecord, deleteRecord, updateRecord} from '~redux/sync/enqueue';

/** Returns functions that queue a SyncOp. None of them waits for the network. */
export function useRecordWriter() {
  const dispatch = useDispatch();
  return useMemo(
    () =>
      bindActionCreators({createRecord, updateRecord, deleteRecord}, dispatch),
    [dispatch],
  );
}
