import {createSlice} from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {clockOffsetMs: 0, hasStorageError: false},
  reducers: {
    clockOffsetMeasured(device, {payload: clockOffsetMs}) {
      device.clockOffsetMs = clockOffsetMs;
    },
    storageErrorChanged(device, {payload: hasStorageError}) {
      device.hasStorageError = hasStorageError;
    },
  },
});

export const {clockOffsetMeasured, storageErrorChanged} = deviceSlice.actions;
export default deviceSlice.reducer;
