import {createSlice} from '@reduxjs/toolkit';

/** The latest `syncedAt` that was pulled completely, by table. */
const cursorsSlice = createSlice({
  name: 'cursors',
  initialState: {},
  reducers: {
    cursorAdvanced(cursors, {payload: {table, syncedAt}}) {
      cursors[table] = syncedAt;
    },
  },
});

export const {cursorAdvanced} = cursorsSlice.actions;
export default cursorsSlice.reducer;
