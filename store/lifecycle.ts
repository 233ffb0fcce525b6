import { MINUTE_MS } from '../model/dates';
import { clockTicked } from './clock';
import { socketStatusChanged } from './liveSet/slice';
import { openNotification } from './notifications/thunks';
import { restoreSession } from './session/restoreSession';
import { connectionChanged } from './sync/slice';
import { syncAll } from './sync/thunks';
import type { AppThunk } from './types';

function handleNetworkChange(isConnected: boolean): AppThunk<void> {
  return (dispatch, _getState, { socket }) => {
    if (isConnected) {
      dispatch(syncAll());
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
    let isStopped = false;
    // The tasks start on the whole cache: they would take a missing row for a deleted one.
    const sessionRestored = dispatch(restoreSession()).then(() => {
      if (!isStopped) {
        Object.values(tasks).forEach(task => task.start());
        dispatch(syncAll());
      }
    });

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
          dispatch(syncAll());
        }
      }),
      device.notifications.subscribeToTaps(target => {
        sessionRestored.then(() => dispatch(openNotification(target)));
      }),
    ];

    return () => {
      isStopped = true;
      clearInterval(clockTimer);
      subscriptions.forEach(unsubscribe => unsubscribe());
      Object.values(tasks).forEach(task => task.stop());
      socket.disconnect();
    };
  };
}
