import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { LivePosition, SetPosition } from '../../model/types';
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
  /** After a reconnect, while this device checks that nobody has taken over. */
  isResuming: boolean;
  error: string | null;
}

const initialState: LiveSetState = {
  isConnected: false,
  serviceId: null,
  isWatchRefused: false,
  position: null,
  ownPosition: null,
  unconfirmedMoveCount: 0,
  isResuming: false,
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
      state.isResuming = payload && state.ownPosition !== null;
    },
    watchedServiceChanged: (
      { isConnected },
      { payload }: PayloadAction<string | null>,
    ) => ({ ...initialState, isConnected, serviceId: payload }),
    watchRefusalChanged(state, { payload }: PayloadAction<boolean>) {
      state.isWatchRefused = payload;
    },
    ownPositionChanged(state, { payload }: PayloadAction<SetPosition>) {
      state.ownPosition = payload;
      state.error = null;
    },
    ownPositionSent(state) {
      state.unconfirmedMoveCount += 1;
      state.isResuming = false;
    },
    leadingStopped(
      state,
      { payload }: PayloadAction<{ error: string | null }>,
    ) {
      state.ownPosition = null;
      state.unconfirmedMoveCount = 0;
      state.isResuming = false;
      state.error = payload.error;
    },
    positionReceived(
      state,
      action: PayloadAction<{ position: LivePosition | null; userId?: string }>,
    ) {
      const { position, userId } = action.payload;
      const isOwnUser = position?.leaderId === userId;
      if (isOwnUser && state.isResuming) {
        // The server has not noticed yet that this device's old socket is dead.
        return;
      }
      if (isOwnUser && state.unconfirmedMoveCount > 0) {
        state.unconfirmedMoveCount -= 1;
        state.position = null;
        return;
      }
      state.position = position;
      if (position && state.unconfirmedMoveCount === 0) {
        // The server ordered another device's move after all of this device's.
        state.ownPosition = null;
        state.isResuming = false;
      }
    },
  },
  extraReducers: builder => builder.addCase(sessionEnded, () => initialState),
});

export const {
  socketStatusChanged,
  watchedServiceChanged,
  watchRefusalChanged,
  ownPositionChanged,
  ownPositionSent,
  leadingStopped,
  positionReceived,
} = liveSetSlice.actions;
