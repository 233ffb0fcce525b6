import { shallowEqual } from 'react-redux';
import type { LivePosition, SetPosition } from '../../model/types';
import type { AppThunk } from '../types';
import {
  leadingStopped,
  ownPositionChanged,
  ownPositionSent,
  positionReceived,
  watchedServiceChanged,
  watchRefusalChanged,
} from './slice';

/** How long a reconnected leader listens for one who has taken over. */
export const RESUME_DELAY_MS = 1500;

function sendWatch(): AppThunk<void> {
  return (dispatch, getState, { socket }) => {
    const { serviceId } = getState().liveSet;
    if (serviceId) {
      dispatch(watchRefusalChanged(false));
      socket.send({ type: 'watch', serviceId });
    }
  };
}

function sendOwnPosition(): AppThunk<void> {
  return (dispatch, getState, { socket }) => {
    const { serviceId, ownPosition } = getState().liveSet;
    if (serviceId && ownPosition) {
      dispatch(ownPositionSent());
      socket.send({ type: 'lead', serviceId, ...ownPosition });
    }
  };
}

/** Receives the leader's moves until the returned function is called. */
export function watchService(serviceId: string): AppThunk<() => void> {
  return (dispatch, getState, { socket }) => {
    dispatch(watchedServiceChanged(serviceId));
    dispatch(sendWatch());

    return () => {
      if (getState().liveSet.serviceId === serviceId) {
        dispatch(watchedServiceChanged(null));
        socket.send({ type: 'unwatch' });
      }
    };
  };
}

/** Starts leading the watched service, or moves its followers. */
export function lead(position: SetPosition): AppThunk<void> {
  return (dispatch, getState) => {
    const { serviceId, ownPosition, isResuming, isWatchRefused } =
      getState().liveSet;
    if (!serviceId || shallowEqual(position, ownPosition)) {
      return;
    }
    if (isWatchRefused) {
      // The service may have been in the mutation queue at that time.
      dispatch(sendWatch());
    }
    dispatch(ownPositionChanged(position));
    if (!isResuming) {
      dispatch(sendOwnPosition());
    }
  };
}

export function stopLeading(): AppThunk<void> {
  return (dispatch, _getState, { socket }) => {
    dispatch(leadingStopped({ error: null }));
    socket.send({ type: 'stopLeading' });
  };
}

/** The server forgets a closed socket, so a new one repeats its requests. */
export function rejoinLiveSet(): AppThunk<void> {
  return (dispatch, getState) => {
    dispatch(sendWatch());
    if (getState().liveSet.isResuming) {
      setTimeout(() => {
        if (getState().liveSet.isResuming) {
          dispatch(sendOwnPosition());
        }
      }, RESUME_DELAY_MS);
    }
  };
}

export function receivePosition(
  serviceId: string,
  position: LivePosition | null,
): AppThunk<void> {
  return (dispatch, getState) => {
    const { liveSet, session } = getState();
    if (liveSet.serviceId === serviceId) {
      dispatch(positionReceived({ position, userId: session.user?.id }));
    }
  };
}
