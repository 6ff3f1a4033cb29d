const POLL_INTERVAL_MS = 1000;

/** The notification tray. Scheduled notices appear, and timed ones disappear, by `clock`. */
const createFakeLocalNotifications = (deviceState, clock, systemPermissions) => {
  const { getState, setState } = deviceState;
  const pressListeners = new Set();
  const pendingPresses = [];
  let pollTimer = null;

  const removeNotice = id =>
    setState({
      notices: getState().notices.filter(notice => notice.id !== id),
      scheduledNotices: getState().scheduledNotices.filter(({ notice }) => notice.id !== id),
    });

  const displayNotice = notice => {
    removeNotice(notice.id);
    if (getState().notificationsPermission === 'granted') {
      const expiresAt = notice.timeoutMs ? clock.getNow() + notice.timeoutMs : null;
      setState({ notices: [...getState().notices, { ...notice, expiresAt }] });
    }
  };

  const updateTray = () => {
    const now = clock.getNow();
    const { notices, scheduledNotices } = getState();
    const timedNotices = notices.filter(notice => notice.expiresAt !== null);
    timedNotices.filter(notice => notice.expiresAt <= now).forEach(({ id }) => removeNotice(id));
    scheduledNotices
      .filter(({ timestamp }) => timestamp <= now)
      .forEach(({ notice }) => displayNotice(notice));

    clearTimeout(pollTimer);
    if (timedNotices.length > 0 || scheduledNotices.length > 0) {
      pollTimer = setTimeout(updateTray, POLL_INTERVAL_MS);
      // A pending notice must not keep a Node process alive.
      pollTimer.unref?.();
    }
  };

  const deliverPresses = () => {
    if (pressListeners.size > 0) {
      for (const press of pendingPresses.splice(0)) {
        pressListeners.forEach(listener => listener(press));
      }
    }
  };

  /** Simulates a tap on a displayed notice, or on its 'accept' or 'decline' action. */
  const pressNotice = (id, actionId = 'default') => {
    const pressedNotice = getState().notices.find(notice => notice.id === id);
    if (!pressedNotice) {
      throw new Error(`No notice with id "${id}" is displayed`);
    }
    removeNotice(id);
    pendingPresses.push({ actionId, data: pressedNotice.data });
    deliverPresses();
  };

  clock.subscribe(updateTray);
  updateTray();

  return {
    checkPermission: () => systemPermissions.checkPermission('notifications'),
    requestPermission: () => systemPermissions.requestPermission('notifications'),
    showNotice: async notice => {
      displayNotice(notice);
      updateTray();
    },
    scheduleNotice: async (notice, timestamp) => {
      const otherNotices = getState().scheduledNotices.filter(
        scheduled => scheduled.notice.id !== notice.id,
      );
      setState({ scheduledNotices: [...otherNotices, { notice, timestamp }] });
      updateTray();
    },
    cancelNotice: async id => removeNotice(id),
    listScheduledNoticeIds: async () => getState().scheduledNotices.map(({ notice }) => notice.id),
    cancelAllNotices: async () => setState({ notices: [], scheduledNotices: [] }),
    subscribeToPresses: listener => {
      pressListeners.add(listener);
      deliverPresses();
      return () => {
        pressListeners.delete(listener);
      };
    },
    pressNotice,
  };
};

export { createFakeLocalNotifications };
