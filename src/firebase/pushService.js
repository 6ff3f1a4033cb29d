import { Mutex } from 'async-mutex';
import { collection, limit, onSnapshot, orderBy, query } from 'firebase/firestore';
import difference from 'lodash-es/difference.js';

import { loadDeliveredIds, saveDeliveredIds } from '../storage/notificationStorage.js';

const MAX_BACKLOG_COUNT = 50;

/** Delivers the documents of `users/{uid}/notifications` while the app is running. */
const createPushService = ({ auth, firestore, keyValueStore, localNotifications }) => {
  const messageListeners = new Set();
  const deliveryMutex = new Mutex();
  const scheduleMutex = new Mutex();
  let stopListening = null;
  let permissionRequest = null;

  const deliverNewMessages = async (userId, documents) => {
    const deliveredIds = await loadDeliveredIds(keyValueStore, userId);
    const newDocuments = documents.filter(({ id }) => !deliveredIds.includes(id)).reverse();
    if (newDocuments.length === 0 || auth.currentUser?.uid !== userId) {
      return;
    }
    for (const document of newDocuments) {
      messageListeners.forEach(listener => listener({ ...document.data(), id: document.id }));
    }
    const newIds = newDocuments.map(({ id }) => id);
    await saveDeliveredIds(keyValueStore, userId, [...deliveredIds, ...newIds]);
  };

  /** Resolves to the token: the path that the server writes this user's notifications to. */
  const register = async () => {
    const userId = auth.currentUser.uid;
    const notifications = collection(firestore, 'users', userId, 'notifications');
    stopListening?.();
    stopListening = onSnapshot(
      query(notifications, orderBy('createdAt', 'desc'), limit(MAX_BACKLOG_COUNT)),
      ({ docs }) => deliveryMutex.runExclusive(() => deliverNewMessages(userId, docs)),
    );
    permissionRequest = localNotifications.requestPermission();
    await permissionRequest;
    return notifications.path;
  };

  const unregister = () => {
    stopListening?.();
    stopListening = null;
  };

  const onMessage = listener => {
    messageListeners.add(listener);
    return () => messageListeners.delete(listener);
  };

  /** Resolves to false when the user has turned the app's notifications off. */
  const show = async notice => {
    await permissionRequest;
    const isAllowed = await localNotifications.checkPermission();
    if (isAllowed) {
      await localNotifications.showNotice(notice);
    }
    return isAllowed;
  };

  /** Replaces the scheduled notices whose ids start with `idPrefix`. */
  const replaceScheduledNotices = (idPrefix, scheduledNotices) =>
    scheduleMutex.runExclusive(async () => {
      const scheduledIds = await localNotifications.listScheduledNoticeIds();
      const currentIds = scheduledIds.filter(id => id.startsWith(idPrefix));
      const nextIds = scheduledNotices.map(({ notice }) => notice.id);
      await Promise.all([
        ...difference(currentIds, nextIds).map(id => localNotifications.cancelNotice(id)),
        ...scheduledNotices.map(({ notice, timestamp }) =>
          localNotifications.scheduleNotice(notice, timestamp),
        ),
      ]);
    });

  return {
    register,
    unregister,
    onMessage,
    show,
    replaceScheduledNotices,
    onPress: listener => localNotifications.subscribeToPresses(listener),
    dismiss: noticeId => localNotifications.cancelNotice(noticeId),
    dismissAll: () => localNotifications.cancelAllNotices(),
  };
};

export { createPushService };
