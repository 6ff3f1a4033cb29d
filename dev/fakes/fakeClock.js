import { createObservableState } from './observableState.js';

/** A settable clock that keeps ticking: the system time plus an offset. */
const createFakeClock = () => {
  const { getState, setState, subscribe } = createObservableState({ offsetMs: 0 });

  const getOffset = () => getState().offsetMs;
  const setOffset = offsetMs => setState({ offsetMs });

  return {
    getNow: () => Date.now() + getOffset(),
    setNow: nowMs => setOffset(nowMs - Date.now()),
    advanceTime: durationMs => setOffset(getOffset() + durationMs),
    getOffset,
    setOffset,
    subscribe,
  };
};

export { createFakeClock };
