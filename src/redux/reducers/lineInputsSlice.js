import {createSlice} from '@reduxjs/toolkit';

/**
 * Document id → the unsaved input of its open line sheet, as `{lineItemId,
 * isDiscount, values}`. An entry outlives the sheet only if the app is killed.
 */
const lineInputsSlice = createSlice({
  name: 'lineInputs',
  initialState: {},
  reducers: {
    lineInputChanged(lineInputs, {payload: {documentId, ...lineInput}}) {
      lineInputs[documentId] = lineInput;
    },
    lineInputCleared(lineInputs, {payload: {documentId}}) {
      delete lineInputs[documentId];
    },
  },
});

export const {lineInputChanged, lineInputCleared} = lineInputsSlice.actions;
export default lineInputsSlice.reducer;
