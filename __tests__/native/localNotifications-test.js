import {
  EVENT_EMITTER_METHODS,
  emitNativeEvent,
  setUpNativePlatform,
} from '../../mocks/nativePlatform.js';

const FOREGROUND_EVENT = 'app.notifee.notification-event';
const BACKGROUND_EVENT = 'app.notifee.notification-event-background';
const EVENT_TYPES = { dismissed: 0, actionPress: 2, delivered: 3 };

const NOTICE = {
  id: 'notice-1',
  title: 'Take over Main gate?',
  body: 'Ana wants to hand you Main gate.',
  category: 'transfer',
  data: { transferId: 'transfer-1' },
};
const ACCEPT_DETAIL = {
  notification: { id: NOTICE.id, data: NOTICE.data },
  pressAction: { id: 'accept' },
};
const ACCEPT_EVENT = { type: EVENT_TYPES.actionPress, detail: ACCEPT_DETAIL };
const ACCEPT_PRESS = { actionId: 'accept', data: NOTICE.data };

const loadNotifications = async ({ os = 'ios', initialNotification = null } = {}) => {
  const nativeModule = {
    ...EVENT_EMITTER_METHODS,
    ANDROID_API_LEVEL: 34,
    cancelAllNotifications: jest.fn().mockResolvedValue(null),
    cancelNotification: jest.fn().mockResolvedValue(null),
    createChannel: jest.fn().mockResolvedValue(null),
    createTriggerNotification: jest.fn().mockResolvedValue(null),
    displayNotification: jest.fn().mockResolvedValue(null),
    getInitialNotification: async () => initialNotification,
    getNotificationSettings: jest.fn().mockResolvedValue({ authorizationStatus: 0 }),
    getTriggerNotificationIds: async () => ['reminder-1'],
    requestPermission: jest.fn(),
    setNotificationCategories: jest.fn().mockResolvedValue(null),
  };
  setUpNativePlatform({ os, nativeModules: { NotifeeApiModule: nativeModule } });
  const notifications =
    require('../../src/native/localNotifications.js').createLocalNotifications();
  await new Promise(setImmediate);
  return { nativeModule, ...notifications };
};

const displayNotice = async (os, notice) => {
  const { nativeModule, showNotice } = await loadNotifications({ os });
  await showNotice(notice);
  return { nativeModule, notification: nativeModule.displayNotification.mock.lastCall[0] };
};

const collectPresses = ({ subscribeToPresses }) => {
  const presses = [];
  subscribeToPresses(press => presses.push(press));
  return presses;
};

test.each([
  [-1, false],
  [0, false],
  [1, true],
  [2, true],
])('maps authorization status %i to %s', async (authorizationStatus, expected) => {
  const { nativeModule, requestPermission } = await loadNotifications({ os: 'android' });
  nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

  await expect(requestPermission()).resolves.toBe(expected);
});

test('makes no request when notifications are already allowed', async () => {
  const { nativeModule, requestPermission } = await loadNotifications({ os: 'android' });
  nativeModule.getNotificationSettings.mockResolvedValue({ authorizationStatus: 1 });

  await expect(requestPermission()).resolves.toBe(true);
  expect(nativeModule.requestPermission).not.toHaveBeenCalled();
});

describe('on Android', () => {
  test('creates the channel that the notification uses', async () => {
    const { nativeModule, notification } = await displayNotice('android', NOTICE);

    expect(nativeModule.createChannel).toHaveBeenCalledWith(
      expect.objectContaining({ id: notification.android.channelId, name: 'Transfer requests' }),
    );
  });

  test('gives a transfer Accept and Decline actions that open the app', async () => {
    const { notification } = await displayNotice('android', NOTICE);

    expect(notification.android.actions).toMatchObject([
      { title: 'Accept', pressAction: { id: 'accept', launchActivity: 'default' } },
      { title: 'Decline', pressAction: { id: 'decline', launchActivity: 'default' } },
    ]);
  });

  test.each(['alert', 'reminder'])('gives the %s category no actions', async category => {
    const { notification } = await displayNotice('android', { ...NOTICE, category });

    expect(notification.android.actions).toBeUndefined();
  });

  test.each([
    [60_000, 60_000],
    [0, undefined],
    [null, undefined],
  ])('maps timeoutMs %s to timeoutAfter %s', async (timeoutMs, expected) => {
    const { notification } = await displayNotice('android', { ...NOTICE, timeoutMs });

    expect(notification.android.timeoutAfter).toBe(expected);
  });

  test('escapes HTML in the text', async () => {
    const { notification } = await displayNotice('android', { ...NOTICE, body: 'Gate <B> & shed' });

    expect(notification.body).toBe('Gate &lt;B&gt; &amp; shed');
  });
});

describe('on iOS', () => {
  test('gives a transfer Accept and Decline actions that open the app', async () => {
    const { nativeModule, notification } = await displayNotice('ios', NOTICE);

    expect(nativeModule.setNotificationCategories).toHaveBeenCalledWith([
      {
        id: notification.ios.categoryId,
        actions: [
          { id: 'accept', title: 'Accept', foreground: true },
          { id: 'decline', title: 'Decline', foreground: true },
        ],
      },
    ]);
  });

  test('leaves the text unescaped', async () => {
    const { notification } = await displayNotice('ios', { ...NOTICE, body: 'Gate <B> & shed' });

    expect(notification.body).toBe('Gate <B> & shed');
  });
});

describe('scheduled notices', () => {
  test.each(['android', 'ios'])('schedules a notice at its timestamp on %s', async os => {
    const { nativeModule, scheduleNotice } = await loadNotifications({ os });
    const timestamp = Date.now() + 3_600_000;

    await scheduleNotice(NOTICE, timestamp);

    expect(nativeModule.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: NOTICE.id },
      { timestamp },
    ]);
  });

  test('ignores a timestamp in the past', async () => {
    const { nativeModule, scheduleNotice } = await loadNotifications();

    await scheduleNotice(NOTICE, Date.now() - 1);

    expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
  });

  test('lists the scheduled ids', async () => {
    const { listScheduledNoticeIds } = await loadNotifications();

    await expect(listScheduledNoticeIds()).resolves.toEqual(['reminder-1']);
  });

  test('cancels one notice', async () => {
    const { nativeModule, cancelNotice } = await loadNotifications();

    await cancelNotice('reminder-1');

    expect(nativeModule.cancelNotification).toHaveBeenCalledWith('reminder-1');
  });

  test('cancels all notices', async () => {
    const { nativeModule, cancelAllNotices } = await loadNotifications();

    await cancelAllNotices();

    expect(nativeModule.cancelAllNotifications).toHaveBeenCalledTimes(1);
  });
});

describe('presses', () => {
  test('delivers a foreground press', async () => {
    const presses = collectPresses(await loadNotifications());

    emitNativeEvent(FOREGROUND_EVENT, ACCEPT_EVENT);

    expect(presses).toEqual([ACCEPT_PRESS]);
  });

  test('holds a background press until there is a listener', async () => {
    const notifications = await loadNotifications();

    emitNativeEvent(BACKGROUND_EVENT, ACCEPT_EVENT);

    expect(collectPresses(notifications)).toEqual([ACCEPT_PRESS]);
  });

  test('delivers the press that launched the app to the first listener only', async () => {
    const notifications = await loadNotifications({ initialNotification: ACCEPT_DETAIL });

    expect(collectPresses(notifications)).toEqual([ACCEPT_PRESS]);
    expect(collectPresses(notifications)).toEqual([]);
  });

  test('delivers a press once when it is both an event and the initial notification', async () => {
    const notifications = await loadNotifications({ initialNotification: ACCEPT_DETAIL });

    emitNativeEvent(BACKGROUND_EVENT, ACCEPT_EVENT);

    expect(collectPresses(notifications)).toEqual([ACCEPT_PRESS]);
  });

  test.each(['dismissed', 'delivered'])('ignores a %s event', async eventType => {
    const presses = collectPresses(await loadNotifications());

    emitNativeEvent(FOREGROUND_EVENT, { type: EVENT_TYPES[eventType], detail: ACCEPT_DETAIL });

    expect(presses).toEqual([]);
  });
});
