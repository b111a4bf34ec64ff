import {combineReducers} from '@reduxjs/toolkit';
import chat from './chatSlice';
import cursors from './cursorsSlice';
import device from './deviceSlice';
import lineInputs from './lineInputsSlice';
import outbox from './outboxSlice';
import records from './recordsSlice';
import uploads from './uploadsSlice';

export default combineReducers({
  chat,
  cursors,
  device,
  lineInputs,
  outbox,
  records,
  uploads,
});
