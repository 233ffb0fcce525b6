import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createNotifications } from '../../../../services/device/native/notifications';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

const TARGET = { teamId: 'team-1', serviceId: 'service-1' };
const NOTIFICATION = {
  id: 'n1',
  title: 'Setlist updated',
  body: 'Sunday',
  ...TARGET,
};
const PRESS_EVENT = {
  type: EventType.PRESS,
  detail: { notification: { id: 'n1', data: TARGET } },
};

beforeEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
  notifee.createChannel.mockImplementation(async channel => channel.id);
  notifee.getInitialNotification.mockResolvedValue(null);
});

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

test.each([
  [AuthorizationStatus.AUTHORIZED, true],
  [AuthorizationStatus.PROVISIONAL, true],
  [AuthorizationStatus.DENIED, false],
])(
  'requestPermission maps status %i to %s',
  async (authorizationStatus, expected) => {
    notifee.requestPermission.mockResolvedValue({ authorizationStatus });

    expect(await createNotifications().requestPermission()).toBe(expected);
  },
);

test('hasPermission is false before the first prompt, and does not prompt', async () => {
  notifee.getNotificationSettings.mockResolvedValue({
    authorizationStatus: AuthorizationStatus.NOT_DETERMINED,
  });

  expect(await createNotifications().hasPermission()).toBe(false);
  expect(notifee.requestPermission).not.toHaveBeenCalled();
});

test('show displays a notification that opens the app from the updates channel', async () => {
  await createNotifications().show(NOTIFICATION);

  expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
    id: 'n1',
    title: 'Setlist updated',
    body: 'Sunday',
    data: TARGET,
    android: {
      channelId: 'updates',
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
    },
  });
});

test('show omits a null serviceId from data', async () => {
  await createNotifications().show({ ...NOTIFICATION, serviceId: null });

  expect(notifee.displayNotification.mock.lastCall[0].data).toStrictEqual({
    teamId: 'team-1',
  });
});

test.each([
  ['android', '&lt;b>Bread &amp; Wine'],
  ['ios', '<b>Bread & Wine'],
])('show keeps markup in a body as text on %s', async (platform, expected) => {
  Platform.OS = platform;

  await createNotifications().show({
    ...NOTIFICATION,
    body: '<b>Bread & Wine',
  });

  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(expected);
});

test('clear cancels every notification', async () => {
  await createNotifications().clear();

  expect(notifee.cancelAllNotifications).toHaveBeenCalledWith();
});

describe('subscribeToTaps', () => {
  test.each(['onForegroundEvent', 'onBackgroundEvent'])(
    'delivers a press from %s',
    async method => {
      const listener = jest.fn();
      createNotifications().subscribeToTaps(listener);

      await notifee[method].mock.lastCall[0](PRESS_EVENT);

      expect(listener.mock.calls).toEqual([[TARGET]]);
    },
  );

  test('ignores a dismissal', async () => {
    const listener = jest.fn();
    createNotifications().subscribeToTaps(listener);

    await notifee.onForegroundEvent.mock.lastCall[0]({
      ...PRESS_EVENT,
      type: EventType.DISMISSED,
    });

    expect(listener).not.toHaveBeenCalled();
  });

  test('delivers a press that preceded the subscription', async () => {
    const listener = jest.fn();
    const notifications = createNotifications();
    await notifee.onBackgroundEvent.mock.lastCall[0](PRESS_EVENT);

    notifications.subscribeToTaps(listener);

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('delivers the notification that launched the app', async () => {
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);

    createNotifications().subscribeToTaps(listener);
    await flushPromises();

    expect(listener.mock.calls).toEqual([[TARGET]]);
  });

  test('delivers a launch once when notifee also reports it as an event', async () => {
    const listener = jest.fn();
    notifee.getInitialNotification.mockResolvedValue(PRESS_EVENT.detail);
    createNotifications().subscribeToTaps(listener);
    await flushPromises();

    await notifee.onForegroundEvent.mock.lastCall[0](PRESS_EVENT);

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
