import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The current time, at most a minute old, so that selectors stay pure. */
export const clockSlice = createSlice({
  name: 'clock',
  initialState: () => Date.now(),
  reducers: {
    clockTicked: (_state, { payload }: PayloadAction<number>) => payload,
  },
});

export const { clockTicked } = clockSlice.actions;
