import { restoreSession } from './session/thunks';
import { connectionChanged } from './sync/slice';
import { refresh } from './sync/thunks';
import type { AppThunk } from './types';

/** Restores the session and starts syncing. Returns the function that stops. */
export function startApp(): AppThunk<() => void> {
  return (dispatch, _getState, { device, tasks }) => {
    Object.values(tasks).forEach(task => task.start());
    const subscriptions = [
      device.network.subscribe(isConnected => {
        if (isConnected) {
          dispatch(refresh());
        } else {
          dispatch(connectionChanged({ isOffline: true }));
        }
      }),
      device.appLifecycle.subscribe(isForeground => {
        if (isForeground) {
          dispatch(refresh());
        }
      }),
    ];
    dispatch(restoreSession()).then(() => dispatch(refresh()));

    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      Object.values(tasks).forEach(task => task.stop());
    };
  };
}
