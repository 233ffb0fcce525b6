import { shallowEqual } from 'react-redux';
import type { SetPosition } from '../../model/types';
import type { ReportedPosition } from '../../services/api/socketMessages';
import type { AppThunk } from '../types';
import {
  leadingStopped,
  ownPositionSent,
  positionReceived,
  watchedServiceChanged,
  watchRefusalChanged,
} from './slice';

function sendWatch(): AppThunk<void> {
  return (dispatch, getState, { socket }) => {
    const { serviceId } = getState().liveSet;
    if (serviceId) {
      dispatch(watchRefusalChanged(false));
      socket.send({ type: 'watch', serviceId });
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
export function sendLeadPosition(position: SetPosition): AppThunk<void> {
  return (dispatch, getState, { socket }) => {
    const { serviceId, ownPosition, isWatchRefused } = getState().liveSet;
    if (!serviceId || shallowEqual(position, ownPosition)) {
      return;
    }
    if (isWatchRefused) {
      // The service may have been in the mutation queue at that time.
      dispatch(sendWatch());
    }
    dispatch(ownPositionSent(position));
    socket.send({ type: 'lead', serviceId, ...position });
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
    dispatch(sendWatch());
    if (serviceId && ownPosition) {
      // The server ignores a resume if another device has taken over.
      socket.send({ type: 'lead', serviceId, ...ownPosition, isResume: true });
    }
  };
}

export function receivePosition(
  serviceId: string,
  position: ReportedPosition | null,
): AppThunk<void> {
  return (dispatch, getState) => {
    if (getState().liveSet.serviceId === serviceId) {
      dispatch(positionReceived(position));
    }
  };
}
