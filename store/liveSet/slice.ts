import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LivePosition, SetPosition } from '../../model/types';
import { sessionEnded } from '../session/slice';

interface LiveSetState {
  isConnected: boolean;
  /** The service that is open in Play set. */
  serviceId: string | null;
  /** The leader's position, as the server last reported it. */
  position: LivePosition | null;
  /** Set while this device leads. */
  ownPosition: SetPosition | null;
  /** Own moves that the server has not echoed yet. */
  unconfirmedMoveCount: number;
  error: string | null;
}

const initialState: LiveSetState = {
  isConnected: false,
  serviceId: null,
  position: null,
  ownPosition: null,
  unconfirmedMoveCount: 0,
  error: null,
};

export const liveSetSlice = createSlice({
  name: 'liveSet',
  initialState,
  reducers: {
    socketStatusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isConnected = payload;
      state.position = null;
      state.unconfirmedMoveCount = 0;
    },
    watchedServiceChanged: (
      { isConnected },
      { payload }: PayloadAction<string | null>,
    ) => ({ ...initialState, isConnected, serviceId: payload }),
    ownPositionSent(state, { payload }: PayloadAction<SetPosition>) {
      state.ownPosition = payload;
      state.unconfirmedMoveCount += 1;
      state.error = null;
    },
    leadingStopped(
      state,
      { payload }: PayloadAction<{ error: string | null }>,
    ) {
      state.ownPosition = null;
      state.unconfirmedMoveCount = 0;
      state.error = payload.error;
    },
    positionReceived(
      state,
      action: PayloadAction<{ position: LivePosition | null; userId?: string }>,
    ) {
      const { position, userId } = action.payload;
      state.position = position;
      if (position?.leaderId === userId) {
        state.unconfirmedMoveCount = Math.max(
          0,
          state.unconfirmedMoveCount - 1,
        );
      } else if (position && state.unconfirmedMoveCount === 0) {
        // The server ordered another leader's move after all of this device's.
        state.ownPosition = null;
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  socketStatusChanged,
  watchedServiceChanged,
  ownPositionSent,
  leadingStopped,
  positionReceived,
} = liveSetSlice.actions;
