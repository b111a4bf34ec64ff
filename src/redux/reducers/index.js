import {combineReducers} from '@reduxjs/toolkit';
import cursors from './cursorsSlice';
import device from './deviceSlice';
import outbox from './outboxSlice';
import records from './recordsSlice';
import uploads from './uploadsSlice';

export default combineReducers({cursors, device, outbox, records, uploads});
