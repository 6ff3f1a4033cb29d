/** Calls `listener` whenever the selected value changes. Returns the unsubscribe function. */
const watchState = (store, selectValue, listener) => {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value !== previousValue) {
      previousValue = value;
      listener(value);
    }
  });
};

export { watchState };
