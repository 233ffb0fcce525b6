import type { LivePosition } from '../../model/types';
import type { RootState } from '../types';

/** Returns the leader's position while another device leads. */
export const selectLivePosition = (state: RootState): LivePosition | null =>
  state.liveSet.position;

export const selectIsLeading = (state: RootState): boolean =>
  state.liveSet.ownPosition !== null;

export const selectIsLiveConnected = (state: RootState): boolean =>
  state.liveSet.isConnected;

export const selectLiveError = (state: RootState): string | null =>
  state.liveSet.error;
