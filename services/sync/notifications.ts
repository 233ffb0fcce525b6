import { getValues } from '../../model/byId';
import { DAY_MS } from '../../model/dates';
import { compareStrings } from '../../model/text';
import type { Notification } from '../../model/types';
import { type Change, deleteRow, putRow, type Tables } from './tables';

/** How long a notification is remembered; far longer than any redelivery. */
const RETENTION_MS = 30 * DAY_MS;

export type StoredNotification = Notification & { isShown: boolean };

/** The socket and sync both deliver each notification; the first one counts. */
export function storeNotifications(
  tables: Tables,
  notifications: readonly Notification[],
): Change[] {
  return notifications
    .filter(({ id }) => !tables.notifications[id])
    .map(notification =>
      putRow('notifications', notification.id, {
        ...notification,
        isShown: false,
      }),
    );
}

export function getUnshownNotifications(tables: Tables): StoredNotification[] {
  return getValues(tables.notifications)
    .filter(({ isShown }) => !isShown)
    .sort((left, right) => compareStrings(left.createdAt, right.createdAt));
}

export function deleteExpiredNotifications(
  tables: Tables,
  now: number,
): Change[] {
  return getValues(tables.notifications)
    .filter(({ createdAt }) => now - Date.parse(createdAt) > RETENTION_MS)
    .map(({ id }) => deleteRow('notifications', id));
}
