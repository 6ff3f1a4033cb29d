import moment from 'moment-timezone';
import { callFunction } from '../backend/client.js';
import { linkServerClock } from '../backend/serverClock.js';
import { listHistorySteps } from './demoHistory.js';
import { DEMO_DOMAIN } from './demoPeople.js';
import { DEMO_LOCKS, DEMO_TIME_ZONE } from './demoSites.js';
import { createHistoryActions } from './historyActions.js';
import { seedOrganization } from './seedOrganization.js';

const SEED_FUNCTION_NAMES = [
  'createOrganization',
  'inviteMembers',
  'answerInvite',
  'saveSite',
  'pairLock',
  'saveLock',
  'getSnapshot',
  'uploadEvents',
  'uploadPhoto',
  'createPermissions',
  'createCode',
  'requestTransfer',
  'answerTransfer',
];

// Anonymous calls are refused, but they make the emulator start these processes in parallel.
const warmFunctions = () =>
  Promise.allSettled(SEED_FUNCTION_NAMES.map(name => callFunction(name, {})));

/**
 * Creates the demo organization through the functions and the simulated locks. It sets the clock
 * back, replays the history and returns the clock to the present.
 */
const seedDemo = async simulation => {
  const { clock, locksBySerial } = simulation;
  const now = clock.getNow();
  const getSiteTime = (dayOffset, hour) =>
    moment.tz(now, DEMO_TIME_ZONE).add(dayOffset, 'days').hour(hour).startOf('hour').valueOf();

  for (const { serial, battery } of Object.values(DEMO_LOCKS)) {
    locksBySerial.get(serial).setBattery(battery);
  }
  await warmFunctions();

  const unlinkServerClock = linkServerClock(clock, DEMO_DOMAIN);
  clock.setNow(getSiteTime(-12, 9));
  const period = { startsAt: getSiteTime(-10, 6), endsAt: getSiteTime(7, 18) };
  const organization = await seedOrganization(simulation, period);

  const actions = createHistoryActions(organization, locksBySerial);
  for (const step of listHistorySteps(now)) {
    clock.setNow(step.at);
    await actions[step.action](step);
  }

  clock.setOffset(0);
  unlinkServerClock();
};

export { seedDemo };
