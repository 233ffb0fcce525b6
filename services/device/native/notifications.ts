import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import type {
  LocalNotification,
  Notifications,
  NotificationTarget,
  Reminder,
} from '../types';

const UPDATES_CHANNEL = {
  id: 'updates',
  name: 'Service updates',
  importance: AndroidImportance.HIGH,
  sound: 'default',
};

const REMINDERS_CHANNEL = {
  id: 'reminders',
  name: 'Reminders',
  importance: AndroidImportance.DEFAULT,
  sound: 'default',
};

// notifee allows 50 pending notifications on Android and 64 on iOS.
const MAX_REMINDER_COUNT = 50;

/** Call once at startup: notifee needs its background handler before React mounts. */
export function createNotifications(): Notifications {
  // Overlapping updates could reschedule a reminder that a later one removed.
  let lastUpdate = Promise.resolve();
  function enqueueUpdate(update: () => Promise<void>): Promise<void> {
    lastUpdate = lastUpdate.then(update, update);
    return lastUpdate;
  }

  return {
    hasPermission: async () =>
      isAuthorized(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isAuthorized(await notifee.requestPermission()),
    async show(notification) {
      const channelId = await notifee.createChannel(UPDATES_CHANNEL);
      await notifee.displayNotification(
        toNotifeeNotification(notification, channelId),
      );
    },
    setReminders: reminders =>
      enqueueUpdate(() => scheduleReminders(reminders)),
    clear: () => enqueueUpdate(() => notifee.cancelAllNotifications()),
    subscribeToTaps: observeTaps(),
  };
}

function isAuthorized({ authorizationStatus }: NotificationSettings): boolean {
  return authorizationStatus >= AuthorizationStatus.AUTHORIZED;
}

async function scheduleReminders(reminders: Reminder[]): Promise<void> {
  const channelId = await notifee.createChannel(REMINDERS_CHANNEL);
  const scheduledIds = await notifee.getTriggerNotificationIds();
  // A moved reminder needs a new id, because taps are deduplicated by id.
  const sortedReminders = reminders
    .map(reminder => ({ ...reminder, id: `${reminder.id}@${reminder.fireAt}` }))
    .sort((first, second) => first.fireAt - second.fireAt);
  const now = Date.now();
  const nextReminders = sortedReminders
    .filter(({ fireAt }) => fireAt > now)
    .slice(0, MAX_REMINDER_COUNT);
  // Android delivers an inexact alarm up to an hour late, so these may still be pending.
  const dueReminders = sortedReminders.filter(({ fireAt }) => fireAt <= now);
  const keptIds = [...dueReminders, ...nextReminders].map(({ id }) => id);
  const staleIds = scheduledIds.filter(id => !keptIds.includes(id));

  await Promise.all(staleIds.map(id => notifee.cancelTriggerNotification(id)));
  await Promise.all(
    nextReminders.map(reminder =>
      notifee.createTriggerNotification(
        toNotifeeNotification(reminder, channelId),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: reminder.fireAt,
          // Doze defers the default WorkManager job. An inexact alarm needs no permission.
          alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
        },
      ),
    ),
  );
}

function toNotifeeNotification(
  { id, title, body, teamId, serviceId }: LocalNotification,
  channelId: string,
): Notification {
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    // notifee rejects null in data.
    data: serviceId === null ? { teamId } : { teamId, serviceId },
    android: {
      channelId,
      smallIcon: 'ic_notification',
      color: '#5F9EA0',
      // Without pressAction, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

/** notifee renders the title and body as HTML on Android. */
function escapeText(text: string): string {
  if (Platform.OS !== 'android') {
    return text;
  }
  return text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('\n', '<br>');
}

function observeTaps(): Notifications['subscribeToTaps'] {
  // A cold start reports one tap both as an event and as the initial notification.
  const tappedIds = new Set<string | undefined>();
  let pendingTarget: NotificationTarget | null = null;
  let listener: ((target: NotificationTarget) => void) | null = null;

  function flushPendingTarget(): void {
    const target = pendingTarget;
    if (listener && target) {
      pendingTarget = null;
      listener(target);
    }
  }

  function handleTap(notification: Notification | undefined): void {
    const { teamId, serviceId } = notification?.data ?? {};
    if (typeof teamId !== 'string' || tappedIds.has(notification?.id)) {
      return;
    }
    tappedIds.add(notification?.id);
    pendingTarget = {
      teamId,
      serviceId: typeof serviceId === 'string' ? serviceId : null,
    };
    flushPendingTarget();
  }

  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.PRESS) {
      handleTap(detail.notification);
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return newListener => {
    listener = newListener;
    flushPendingTarget();
    // Android reads this from the activity, which does not exist at startup.
    notifee
      .getInitialNotification()
      .then(initial => handleTap(initial?.notification));
    return () => {
      listener = null;
    };
  };
}
