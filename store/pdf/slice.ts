import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The one upload in flight, and the fraction of it that has been sent. */
type ActiveUpload = { uploadId: string; progress: number } | null;

export const activeUploadSlice = createSlice({
  name: 'activeUpload',
  initialState: null as ActiveUpload,
  reducers: {
    activeUploadChanged: (_state, { payload }: PayloadAction<ActiveUpload>) =>
      payload,
  },
});

export const { activeUploadChanged } = activeUploadSlice.actions;
