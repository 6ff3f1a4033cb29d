const INITIAL_DELAY_MS = 1000;
const MAX_DELAY_MS = 60_000;

/** Exponential and capped. The jitter keeps a crew's phones from retrying together. */
const getBackoffDelay = failureCount =>
  Math.min(INITIAL_DELAY_MS * 2 ** failureCount, MAX_DELAY_MS) * (0.5 + Math.random() / 2);

export { getBackoffDelay };
