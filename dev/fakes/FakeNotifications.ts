import { createEmitter } from '../../services/device/createEmitter';
import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
} from '../../services/device/types';

export class FakeNotifications implements Notifications {
  isPermitted = true;
  permissionRequestCount = 0;
  shown: LocalNotification[] = [];
  private readonly taps = createEmitter<NotificationTarget>();
  readonly subscribeToTaps = this.taps.subscribe;

  async requestPermission(): Promise<boolean> {
    this.permissionRequestCount += 1;
    return this.isPermitted;
  }

  async show(notification: LocalNotification): Promise<void> {
    if (this.isPermitted) {
      this.shown.push(notification);
    }
  }

  async clear(): Promise<void> {
    this.shown = [];
  }

  tap({ teamId, serviceId }: NotificationTarget): void {
    this.taps.emit({ teamId, serviceId });
  }
}
