import { createEmitter } from './createEmitter';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  Reminder,
} from '../../services/device/types';

export class FakeNotifications implements Notifications {
  isPermitted = true;
  permissionRequestCount = 0;
  shown: LocalNotification[] = [];
  reminders: Reminder[] = [];
  private readonly taps = createEmitter<NotificationTarget>();
  readonly subscribeToTaps = this.taps.subscribe;

  async hasPermission(): Promise<boolean> {
    return this.isPermitted;
  }

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermitted;
  }

  async show(notification: LocalNotification): Promise<void> {
    if (this.isPermitted) {
      this.shown.push(notification);
    }
  }

  async setReminders(reminders: Reminder[]): Promise<void> {
    this.reminders = reminders.filter(({ fireAt }) => fireAt > Date.now());
  }

  async clear(): Promise<void> {
    this.reminders = [];
    this.shown = [];
  }

  tap({ teamId, serviceId }: NotificationTarget): void {
    this.taps.emit({ teamId, serviceId });
  }
}
