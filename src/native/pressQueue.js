const DUPLICATE_WINDOW_MS = 10_000;

/**
 * Holds notification presses until there is a listener. A press that launches the app can be
 * reported twice, as an event and as the initial notification; it is delivered once.
 */
const createPressQueue = () => {
  const listeners = new Set();
  const pendingPresses = [];
  let lastPress = null;

  const deliverPresses = () => {
    while (listeners.size > 0 && pendingPresses.length > 0) {
      const press = pendingPresses.shift();
      listeners.forEach(listener => listener(press));
    }
  };

  const addPress = ({ noticeId, actionId, data }) => {
    const key = `${noticeId}/${actionId}`;
    if (lastPress?.key === key && Date.now() - lastPress.at < DUPLICATE_WINDOW_MS) {
      return;
    }
    lastPress = { key, at: Date.now() };
    pendingPresses.push({ actionId, data });
    deliverPresses();
  };

  const subscribeToPresses = listener => {
    listeners.add(listener);
    deliverPresses();
    return () => {
      listeners.delete(listener);
    };
  };

  return { addPress, subscribeToPresses };
};

export { createPressQueue };
