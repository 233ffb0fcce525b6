import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LivePosition, SetPosition } from '../../model/types';
import type { ReportedPosition } from '../../services/api/socketMessages';
import { sessionEnded } from '../session/slice';

interface LiveSetState {
  isConnected: boolean;
  /** The service that is open in Play set. */
  serviceId: string | null;
  isWatchRefused: boolean;
  /** Set while another device leads. */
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
  isWatchRefused: false,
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
    watchRefusalChanged(state, { payload }: PayloadAction<boolean>) {
      state.isWatchRefused = payload;
    },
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
      { payload }: PayloadAction<ReportedPosition | null>,
    ) {
      if (payload?.isOwn) {
        state.position = null;
        state.unconfirmedMoveCount = Math.max(
          0,
          state.unconfirmedMoveCount - 1,
        );
        return;
      }
      state.position = payload;
      if (payload && state.unconfirmedMoveCount === 0) {
        // The server ordered another device's move after all of this device's.
        state.ownPosition = null;
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  socketStatusChanged,
  watchedServiceChanged,
  watchRefusalChanged,
  ownPositionSent,
  leadingStopped,
  positionReceived,
} = liveSetSlice.actions;
