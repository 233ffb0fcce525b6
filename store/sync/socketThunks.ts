import type { ServerMessage } from '../../services/api/socketMessages';
import {
  leadingStopped,
  socketStatusChanged,
  watchRefusalChanged,
} from '../liveSet/slice';
import { receivePosition, rejoinLiveSet } from '../liveSet/thunks';
import { receiveNotification } from '../notifications/thunks';
import type { AppThunk } from '../types';

export function handleSocketMessage(message: ServerMessage): AppThunk<void> {
  return (dispatch, getState, { tasks }) => {
    switch (message.type) {
      case 'ready':
        dispatch(socketStatusChanged(true));
        dispatch(rejoinLiveSet());
        // Signals sent while the socket was down are gone.
        tasks.sync.run();
        break;
      case 'sync':
        (getState().cache[message.teamId] ? tasks.sync : tasks.account).run();
        break;
      case 'notification':
        dispatch(receiveNotification(message.notification));
        break;
      case 'live':
        dispatch(receivePosition(message.serviceId, message.position));
        break;
      case 'error':
        dispatch(
          message.request === 'lead'
            ? leadingStopped({ error: message.message })
            : watchRefusalChanged(true),
        );
        break;
    }
  };
}

export function handleConnectionLoss(): AppThunk<void> {
  return (dispatch, _getState, { tasks }) => {
    dispatch(socketStatusChanged(false));
    // A request tells a network failure from a revoked token.
    tasks.sync.scheduleRetry();
  };
}
