import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import escape from 'lodash-es/escape.js';
import { Platform } from 'react-native';
import { colors } from '../assets/colors.js';
import { crashReporter } from './crashReporter.js';
import { createPressQueue } from './pressQueue.js';

/** One Android channel per notice category. The system's settings show these names. */
const CHANNEL_NAMES = {
  transfer: 'Transfer requests',
  alert: 'Lock alerts',
  reminder: 'Closing time reminders',
};

const TRANSFER_ACTIONS = [
  { id: 'accept', title: 'Accept' },
  { id: 'decline', title: 'Decline' },
];

// Every action opens the app: answering a transfer needs the session, and may need a position.
const IOS_TRANSFER_CATEGORY = {
  id: 'transfer',
  actions: TRANSFER_ACTIONS.map(action => ({ ...action, foreground: true })),
};
const ANDROID_TRANSFER_ACTIONS = TRANSFER_ACTIONS.map(({ id, title }) => ({
  title,
  pressAction: { id, launchActivity: 'default' },
}));

// Both calls are idempotent, and each does nothing on the other platform.
const registerCategory = category =>
  Promise.all([
    notifee.createChannel({
      id: category,
      name: CHANNEL_NAMES[category],
      importance: AndroidImportance.HIGH,
      sound: 'default',
    }),
    notifee.setNotificationCategories([IOS_TRANSFER_CATEGORY]),
  ]);

// Notifee parses Android text as HTML, and a notice contains names that users typed.
const encodeText = text => (Platform.OS === 'android' ? escape(text) : text);

const buildNotification = ({ id, title, body, category, data, timeoutMs }) => ({
  id,
  title: encodeText(title),
  body: encodeText(body),
  data,
  android: {
    channelId: category,
    smallIcon: 'ic_notification',
    color: colors.primary,
    style: { type: AndroidStyle.BIGTEXT, text: encodeText(body) },
    pressAction: { id: 'default', launchActivity: 'default' },
    actions: category === 'transfer' ? ANDROID_TRANSFER_ACTIONS : [],
    timeoutAfter: timeoutMs > 0 ? timeoutMs : undefined,
  },
  ios: { categoryId: category, sound: 'default' },
});

const isAuthorized = settings => settings.authorizationStatus >= AuthorizationStatus.AUTHORIZED;

const checkPermission = async () => isAuthorized(await notifee.getNotificationSettings());

// The check comes first because Android settles a request only once the app is in the foreground.
const requestPermission = async () =>
  (await checkPermission()) || isAuthorized(await notifee.requestPermission());

const showNotice = async notice => {
  await registerCategory(notice.category);
  await notifee.displayNotification(buildNotification(notice));
};

/** Does nothing when `timestamp` has already passed. */
const scheduleNotice = async (notice, timestamp) => {
  await registerCategory(notice.category);
  if (timestamp <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(buildNotification(notice), {
    type: TriggerType.TIMESTAMP,
    timestamp,
    // An inexact alarm fires in Doze mode without the exact-alarm permission.
    alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
  });
};

/** Registers Notifee's event handlers, so call it once, while the entry module loads. */
const createLocalNotifications = () => {
  const { addPress, subscribeToPresses } = createPressQueue();

  const handlePress = ({ notification, pressAction }) =>
    addPress({
      noticeId: notification.id,
      actionId: pressAction?.id ?? 'default',
      data: notification.data ?? {},
    });

  const handleEvent = async ({ type, detail }) => {
    if (type === EventType.PRESS || type === EventType.ACTION_PRESS) {
      handlePress(detail);
    }
  };

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initialPress => initialPress && handlePress(initialPress))
    .catch(error => crashReporter.reportError(error, 'initialNotification'));

  return {
    checkPermission,
    requestPermission,
    showNotice,
    scheduleNotice,
    cancelNotice: id => notifee.cancelNotification(id),
    listScheduledNoticeIds: () => notifee.getTriggerNotificationIds(),
    cancelAllNotices: () => notifee.cancelAllNotifications(),
    subscribeToPresses,
  };
};

export { createLocalNotifications };
