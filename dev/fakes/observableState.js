/** An immutable state object with a fixed set of keys, usable with `useSyncExternalStore`. */
const createObservableState = initialState => {
  const listeners = new Set();
  let state = initialState;

  const getState = () => state;

  const setState = changes => {
    const unknownKey = Object.keys(changes).find(key => !(key in initialState));
    if (unknownKey) {
      throw new TypeError(`Unknown state key "${unknownKey}"`);
    }
    state = { ...state, ...changes };
    [...listeners].forEach(listener => listener(state));
  };

  const subscribe = listener => {
    listeners.add(listener);
    return () => {
      listeners.delete(listener);
    };
  };

  /** Calls `listener` with `selectValue(state)` now and whenever that value changes. */
  const subscribeToValue = (selectValue, listener) => {
    let value = selectValue(state);
    listener(value);
    return subscribe(() => {
      if (selectValue(state) !== value) {
        value = selectValue(state);
        listener(value);
      }
    });
  };

  return { getState, setState, subscribe, subscribeToValue };
};

export { createObservableState };
