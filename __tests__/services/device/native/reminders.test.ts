import notifee, { AlarmType, TriggerType } from '@notifee/react-native';

import { createNotifications } from '../../../../services/device/native/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const NOW = 1_800_000_000_000;
const scheduled = new Map();

function createReminder(id, delay) {
  return {
    id,
    title: 'Tomorrow',
    body: 'You: Keys',
    teamId: 'team-1',
    serviceId: id,
    fireAt: NOW + delay,
  };
}

function getScheduledDelays() {
  return [...scheduled.values()].map(({ trigger }) => trigger.timestamp - NOW);
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  scheduled.clear();
  notifee.createChannel.mockImplementation(async channel => channel.id);
  notifee.getTriggerNotificationIds.mockImplementation(async () => [
    ...scheduled.keys(),
  ]);
  notifee.cancelTriggerNotification.mockImplementation(async id =>
    scheduled.delete(id),
  );
  notifee.createTriggerNotification.mockImplementation(
    async (notification, trigger) =>
      scheduled.set(notification.id, { notification, trigger }),
  );
});

test('schedules a timestamp trigger on the reminders channel', async () => {
  await createNotifications().setReminders([createReminder('a', 1000)]);

  expect([...scheduled.values()]).toMatchObject([
    {
      notification: {
        title: 'Tomorrow',
        data: { serviceId: 'a' },
        android: { channelId: 'reminders' },
      },
      trigger: {
        type: TriggerType.TIMESTAMP,
        timestamp: NOW + 1000,
        alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
      },
    },
  ]);
});

test('a moved reminder replaces its earlier trigger', async () => {
  const notifications = createNotifications();
  await notifications.setReminders([createReminder('a', 1000)]);

  await notifications.setReminders([createReminder('a', 2000)]);

  expect(getScheduledDelays()).toEqual([2000]);
});

test('skips a reminder in the past', async () => {
  await createNotifications().setReminders([
    createReminder('a', -1),
    createReminder('b', 1000),
  ]);

  expect(getScheduledDelays()).toEqual([1000]);
});

test('keeps a due reminder that Android has not delivered yet', async () => {
  const notifications = createNotifications();
  await notifications.setReminders([createReminder('a', 1000)]);
  jest.advanceTimersByTime(2000);

  await notifications.setReminders([createReminder('a', 1000)]);

  expect(getScheduledDelays()).toEqual([1000]);
});

test('cancels a due reminder that is no longer listed', async () => {
  const notifications = createNotifications();
  await notifications.setReminders([createReminder('a', 1000)]);
  jest.advanceTimersByTime(2000);

  await notifications.setReminders([]);

  expect(getScheduledDelays()).toEqual([]);
});

test('schedules only the 50 earliest reminders', async () => {
  const latestFirst = Array.from({ length: 60 }, (_, index) =>
    createReminder(`r${index}`, 60 - index),
  );

  await createNotifications().setReminders(latestFirst);

  expect(getScheduledDelays()).toEqual(
    Array.from({ length: 50 }, (_, index) => index + 1),
  );
});

test('the later of two overlapping calls wins', async () => {
  const notifications = createNotifications();

  await Promise.all([
    notifications.setReminders([createReminder('a', 1000)]),
    notifications.setReminders([]),
  ]);

  expect(getScheduledDelays()).toEqual([]);
});

test('a failed call does not block the next one', async () => {
  const notifications = createNotifications();
  notifee.getTriggerNotificationIds.mockRejectedValueOnce(
    new Error('database locked'),
  );
  await expect(notifications.setReminders([])).rejects.toThrow(
    'database locked',
  );

  await notifications.setReminders([createReminder('a', 1000)]);

  expect(getScheduledDelays()).toEqual([1000]);
});
