import { useCallback, useSyncExternalStore } from 'react';
import { useSelector } from 'react-redux';

import { MINUTE_MS } from '../../../functions/domain/limits.js';
import { useServices } from './useServices.js';

const POLL_INTERVAL_MS = 1000;

const subscribeToClock = listener => {
  const timer = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
};

/** The server-corrected time. The component renders again whenever `resolutionMs` has passed. */
const useCurrentTime = (resolutionMs = MINUTE_MS) => {
  const { clock } = useServices();
  const serverOffsetMs = useSelector(state => state.snapshot.serverOffsetMs);
  const getTick = useCallback(
    () => Math.floor((clock.getNow() + serverOffsetMs) / resolutionMs),
    [clock, resolutionMs, serverOffsetMs],
  );
  useSyncExternalStore(subscribeToClock, getTick);
  return clock.getNow() + serverOffsetMs;
};

export { useCurrentTime };
