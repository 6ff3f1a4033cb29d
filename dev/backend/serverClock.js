import { readFileSync, rmSync } from 'node:fs';
import { getStatePath, writeStateFile } from './stateDirectory.js';

/** Names the clock of callers whose e-mail domain has none of its own. */
const DEFAULT_DOMAIN = 'default';

const getOffsetPath = domain => getStatePath('clocks', encodeURIComponent(domain.toLowerCase()));

const readOffsetFile = domain => {
  try {
    return Number(readFileSync(getOffsetPath(domain), 'utf8'));
  } catch (error) {
    if (error.code === 'ENOENT') {
      return null;
    }
    throw error;
  }
};

const readServerClockOffset = (domain = DEFAULT_DOMAIN) =>
  readOffsetFile(domain) ?? readOffsetFile(DEFAULT_DOMAIN) ?? 0;

/**
 * Makes the functions follow a fake `clock` for callers whose e-mail address is in `domain`.
 * Returns a function that ends the link.
 */
const linkServerClock = (clock, domain = DEFAULT_DOMAIN) => {
  const offsetPath = getOffsetPath(domain);
  const writeOffset = () => writeStateFile(offsetPath, String(clock.getOffset()));

  writeOffset();
  const unsubscribe = clock.subscribe(writeOffset);
  return () => {
    unsubscribe();
    rmSync(offsetPath, { force: true });
  };
};

export { linkServerClock, readServerClockOffset };
