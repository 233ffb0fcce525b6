import { MINUTE_MS } from '../model/dates';
import { clockTicked } from './clock';
import { socketStatusChanged } from './liveSet/slice';
import { openNotification } from './notifications/thunks';
import { restoreSession } from './session/thunks';
import { connectionChanged } from './sync/slice';
import { refresh } from './sync/thunks';
import type { AppThunk } from './types';

function handleNetworkChange(isConnected: boolean): AppThunk<void> {
  return (dispatch, _getState, { socket }) => {
    if (isConnected) {
      dispatch(refresh());
    } else {
      socket.disconnect();
      dispatch(socketStatusChanged(false));
      dispatch(connectionChanged({ isOffline: true }));
    }
  };
}

/** Restores the session and starts syncing. Returns the function that stops. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _getState, { device, socket, tasks }) => {
    Object.values(tasks).forEach(task => task.start());
    const sessionRestored = dispatch(restoreSession());
    sessionRestored.then(() => dispatch(refresh()));

    const clockTimer = setInterval(
      () => dispatch(clockTicked(Date.now())),
      MINUTE_MS,
    );
    const subscriptions = [
      device.network.subscribe(isConnected =>
        dispatch(handleNetworkChange(isConnected)),
      ),
      device.appLifecycle.subscribe(isForeground => {
        if (isForeground) {
          dispatch(clockTicked(Date.now()));
          dispatch(refresh());
        }
      }),
      device.notifications.subscribeToTaps(target => {
        sessionRestored.then(() => dispatch(openNotification(target)));
      }),
    ];

    return () => {
      clearInterval(clockTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      Object.values(tasks).forEach(task => task.stop());
      socket.disconnect();
    };
  };
}
