import {createSlice} from '@reduxjs/toolkit';

/**
 * The images that exist only on this phone, in upload order. An upload is `{id,
 * path, contentType, purpose, workOrderId, error}`. `id` is also the id of its
 * file and its record, and `error` is set once the server has refused it.
 */
const uploadsSlice = createSlice({
  name: 'uploads',
  initialState: [],
  reducers: {
    uploadEnqueued(uploads, {payload: upload}) {
      uploads.push({...upload, error: null});
    },
    uploadErrorChanged(uploads, {payload: {id, error}}) {
      uploads.find(upload => upload.id === id).error = error;
    },
    uploadRemoved: (uploads, {payload: {id}}) =>
      uploads.filter(upload => upload.id !== id),
  },
});

export const {uploadEnqueued, uploadErrorChanged, uploadRemoved} =
  uploadsSlice.actions;
export default uploadsSlice.reducer;
