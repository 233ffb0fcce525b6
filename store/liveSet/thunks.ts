import { shallowEqual } from 'react-redux';
import type { LivePosition, SetPosition } from '../../model/types';
import type { AppThunk } from '../types';
import {
  leadingStopped,
  ownPositionSent,
  positionReceived,
  watchedServiceChanged,
} from './slice';

function sendPosition(position: SetPosition): AppThunk<void> {
  return (dispatch, getState, { socket }) => {
    const { serviceId } = getState().liveSet;
    if (serviceId) {
      dispatch(ownPositionSent(position));
      socket.send({ type: 'lead', serviceId, ...position });
    }
  };
}

/** Receives the leader's moves until the returned function is called. */
export function watchService(serviceId: string): AppThunk<() => void> {
  return (dispatch, getState, { socket }) => {
    dispatch(watchedServiceChanged(serviceId));
    socket.send({ type: 'watch', serviceId });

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
  return (dispatch, getState, { socket }) => {
    const { serviceId, ownPosition } = getState().liveSet;
    if (serviceId && !ownPosition) {
      // The first request is refused while the service is still in the queue.
      socket.send({ type: 'watch', serviceId });
    }
    if (!shallowEqual(position, ownPosition)) {
      dispatch(sendPosition(position));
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
  return (dispatch, getState, { socket }) => {
    const { serviceId, ownPosition } = getState().liveSet;
    if (serviceId) {
      socket.send({ type: 'watch', serviceId });
    }
    if (ownPosition) {
      dispatch(sendPosition(ownPosition));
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
