import type { Notification } from '../../model/types';
import { registerDeviceToken } from '../../services/api/account';
import type { NotificationTarget } from '../../services/device/types';
import {
  deleteExpiredNotifications,
  getUnshownNotifications,
  storeNotifications,
} from '../../services/sync/notifications';
import { putRow } from '../../services/sync/tables';
import { selectTeamTables } from '../cache/selectors';
import { commitChanges } from '../cache/thunks';
import { switchTeam } from '../teams/thunks';
import type { AppThunk } from '../types';
import { deviceRegistered, permissionRequested, serviceOpened } from './slice';

const DEVICE_TOKEN_KEY = 'deviceToken';

/** Registers this install's random token, once per session and process. */
export function registerDevice(): AppThunk {
  return async (dispatch, getState, { api, device }) => {
    if (getState().notifications.isDeviceRegistered) {
      return;
    }
    let token = await device.keychain.getSecret(DEVICE_TOKEN_KEY);
    if (!token) {
      token = device.generateUuid();
      await device.keychain.setSecret(DEVICE_TOKEN_KEY, token);
    }
    await registerDeviceToken(api, { token, platform: device.platform });
    dispatch(deviceRegistered());
  };
}

/** Asks once the user has a team, so that the prompt has an evident purpose. */
export function requestNotificationPermission(): AppThunk<void> {
  return (dispatch, getState, { device }) => {
    const { notifications, session } = getState();
    if (session.activeTeamId && !notifications.hasRequestedPermission) {
      dispatch(permissionRequested());
      device.notifications.requestPermission().catch(() => {});
    }
  };
}

/** Stores a notification from the socket; the sync that follows shows it. */
export function receiveNotification(notification: Notification): AppThunk {
  return async (dispatch, _getState, { tasks }) => {
    await dispatch(
      commitChanges(notification.teamId, tables =>
        storeNotifications(tables, [notification]),
      ),
      // Sync delivers the notification again if it could not be stored.
    ).catch(() => {});
    await tasks.sync.run();
  };
}

export function showNotifications(teamId: string): AppThunk {
  return async (dispatch, getState, { device }) => {
    const notifications = getUnshownNotifications(
      selectTeamTables(getState(), teamId),
    );
    for (const notification of notifications) {
      const { id, title, body, serviceId } = notification;
      // iOS can reject without permission, which a retry would not change.
      await device.notifications
        .show({ id, title, body, teamId, serviceId })
        .catch(() => {});
      await dispatch(
        commitChanges(teamId, tables => [
          putRow('notifications', id, { ...notification, isShown: true }),
          ...deleteExpiredNotifications(tables, Date.now()),
        ]),
      );
    }
  };
}

export function openNotification({
  teamId,
  serviceId,
}: NotificationTarget): AppThunk<void> {
  return (dispatch, getState) => {
    if (getState().cache[teamId]) {
      dispatch(switchTeam(teamId));
      dispatch(serviceOpened(serviceId));
    }
  };
}
