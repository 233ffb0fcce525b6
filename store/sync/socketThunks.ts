import type { ServerMessage } from '../../services/api/socketMessages';
import { receiveNotification } from '../notifications/thunks';
import type { AppThunk } from '../types';

export function handleSocketMessage(message: ServerMessage): AppThunk<void> {
  return (dispatch, getState, { tasks }) => {
    switch (message.type) {
      case 'ready':
        // Signals sent while the socket was down are gone.
        tasks.sync.run();
        break;
      case 'sync':
        (getState().cache[message.teamId] ? tasks.sync : tasks.account).run();
        break;
      case 'notification':
        dispatch(receiveNotification(message.notification));
        break;
    }
  };
}

export function handleConnectionLoss(): AppThunk<void> {
  return (_dispatch, _getState, { tasks }) => {
    // A request tells a network failure from a revoked token.
    tasks.sync.scheduleRetry();
  };
}
