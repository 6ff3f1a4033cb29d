import { callFunction } from './client.js';

const SCHEDULED_FUNCTION_NAMES = ['expireTransfers', 'alertLeftOpenLocks'];
const SCHEDULE_INTERVAL_MS = 60_000;

/**
 * Runs a scheduled function once, with the server's clock at `now`. A test passes its `orgId`, so
 * that the run leaves the organizations of other tests alone.
 */
const runScheduledFunction = (name, now, orgId) =>
  callFunction('runScheduledFunction', { name, now, orgId });

/** Stands in for Cloud Scheduler, which has no emulator. Returns a function that stops it. */
const startScheduler = clock => {
  const timer = setInterval(() => {
    for (const name of SCHEDULED_FUNCTION_NAMES) {
      runScheduledFunction(name, clock.getNow()).catch(error =>
        console.error(`Scheduled function "${name}" failed: ${error.message}`),
      );
    }
  }, SCHEDULE_INTERVAL_MS);
  return () => clearInterval(timer);
};

export { runScheduledFunction, startScheduler };
