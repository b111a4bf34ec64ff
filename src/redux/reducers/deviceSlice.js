import {createSlice} from '@reduxjs/toolkit';

const deviceSlice = createSlice({
  name: 'device',
  initialState: {
    clockOffsetMs: 0,
    hasRequestedNotificationPermission: false,
    hasStorageError: false,
  },
  reducers: {
    clockOffsetMeasured(device, {payload: clockOffsetMs}) {
      device.clockOffsetMs = clockOffsetMs;
    },
    notificationPermissionRequested(device) {
      device.hasRequestedNotificationPermission = true;
    },
    storageErrorChanged(device, {payload: hasStorageError}) {
      device.hasStorageError = hasStorageError;
    },
  },
});

export const {
  clockOffsetMeasured,
  notificationPermissionRequested,
  storageErrorChanged,
} = deviceSlice.actions;
export default deviceSlice.reducer;
