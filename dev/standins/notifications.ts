import { createEmitter } from '../fakes/createEmitter';
import type {
  Notifications,
  NotificationTarget,
  Reminder,
} from '../../services/device/types';
import { recordEvent } from './events';
import { showToast } from './toast';

declare global {
  interface Window {
    /** The reminders that a phone would have scheduled. They never fire. */
    scheduledReminders?: Reminder[];
    /** Lets an end-to-end test deny the permission. */
    areNotificationsDenied?: boolean;
    /** Lets an end-to-end test tap a notification. */
    tapNotification?: (target: NotificationTarget) => void;
  }
}

const taps = createEmitter<NotificationTarget>();

export const notifications: Notifications = {
  hasPermission: async () => !window.areNotificationsDenied,
  requestPermission: () => notifications.hasPermission(),
  async show(notification) {
    const { title, body, teamId, serviceId } = notification;
    recordEvent({ type: 'notification', notification });
    showToast(`${title}\n${body}`, () => taps.emit({ teamId, serviceId }));
  },
  async setReminders(reminders) {
    window.scheduledReminders = reminders.filter(
      ({ fireAt }) => fireAt > Date.now(),
    );
  },
  async clear() {
    window.scheduledReminders = [];
  },
  subscribeToTaps(listener) {
    window.tapNotification = taps.emit;
    return taps.subscribe(listener);
  },
};
