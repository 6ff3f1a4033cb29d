import range from 'lodash-es/range.js';
import sortBy from 'lodash-es/sortBy.js';
import moment from 'moment-timezone';
import { MINUTE_MS } from '../../functions/domain/limits.js';
import { DEMO_TIME_ZONE } from './demoSites.js';

// A row is [site time, person, action, lock, details]. historyActions.js implements the actions.

const DAILY_ROUTINE = [
  ['06:30', 'jose', 'unlock', 'mainGate'],
  ['06:45', 'tyrell', 'unlock', 'toolContainer'],
  ['06:55', 'linh', 'unlock', 'deliveryGate'],
  ['16:20', 'linh', 'lock', 'deliveryGate'],
  ['16:40', 'tyrell', 'lock', 'toolContainer'],
  ['17:10', 'jose', 'lock', 'mainGate'],
];

// One list for each of the five workdays in the past week, oldest first.
const WORKDAY_INCIDENTS = [
  [
    ['07:20', 'priya', 'unlock', 'officeTrailer'],
    ['15:48', 'priya', 'lock', 'officeTrailer'],
    ['18:25', 'sean', 'unlock', 'depotGate'],
    ['20:10', 'sean', 'lock', 'depotGate'],
  ],
  [
    ['09:12', 'walt', 'enterCode', 'fuelCage'],
    ['09:41', 'walt', 'closeByHand', 'fuelCage'],
    ['18:32', 'sean', 'syncLock', 'fuelCage'],
    ['19:05', 'jose', 'logDenial', 'toolContainer', { reason: 'outsideSchedule' }],
  ],
  [
    ['12:05', 'tyrell', 'requestTransfer', 'toolContainer', { recipient: 'zofia' }],
    ['12:07', 'zofia', 'answerTransfer', 'toolContainer', { isAccepted: true }],
    ['15:31', 'zofia', 'requestTransfer', 'toolContainer', { recipient: 'tyrell' }],
    ['15:34', 'tyrell', 'answerTransfer', 'toolContainer', { isAccepted: true }],
  ],
  [
    ['10:02', 'renee', 'unlock', 'electricalRoom'],
    ['14:47', 'marcus', 'unlock', 'electricalRoom', { isOverride: true }],
    ['14:58', 'marcus', 'lock', 'electricalRoom'],
    ['15:15', 'jose', 'requestTransfer', 'mainGate', { recipient: 'tyrell' }],
    ['15:18', 'tyrell', 'answerTransfer', 'mainGate', { isAccepted: false }],
  ],
  [
    ['07:08', 'priya', 'logDenial', 'officeTrailer', { reason: 'outsideSiteArea', distanceM: 430 }],
    ['07:17', 'priya', 'unlock', 'officeTrailer'],
    ['15:55', 'priya', 'closeByHand', 'officeTrailer'],
    ['16:12', 'linh', 'syncLock', 'officeTrailer'],
    ['18:14', 'sean', 'unlock', 'depotGate'],
    ['19:52', 'sean', 'lock', 'depotGate'],
  ],
];

// These two locks are still open when the preview starts. A row starts with minutes before now.
const RECENT_UNLOCKS = [
  [130, 'zofia', 'unlock', 'mainGate'],
  [35, 'tyrell', 'unlock', 'toolContainer'],
];

const createStep = (at, [person, action, lock, details]) => ({
  at,
  person,
  action,
  lock,
  ...details,
});

const listWorkdaySteps = (day, dayIndex) => {
  const parseTime = time => moment.tz(`${day.format('YYYY-MM-DD')} ${time}`, day.tz()).valueOf();
  const getJitterMs = rowIndex => ((dayIndex * 7 + rowIndex * 4) % 11) * MINUTE_MS;

  return [
    ...DAILY_ROUTINE.map(([time, ...row], rowIndex) =>
      createStep(parseTime(time) + getJitterMs(rowIndex), row),
    ),
    ...WORKDAY_INCIDENTS[dayIndex].map(([time, ...row]) => createStep(parseTime(time), row)),
  ];
};

/** What happened in the seven days before `now`, in order. */
const listHistorySteps = now => {
  const workdays = range(7, 0)
    .map(daysAgo => moment.tz(now, DEMO_TIME_ZONE).subtract(daysAgo, 'days'))
    .filter(day => day.isoWeekday() <= 5);
  const recentSteps = RECENT_UNLOCKS.map(([minutesAgo, ...row]) =>
    createStep(now - minutesAgo * MINUTE_MS, row),
  );
  return sortBy([...workdays.flatMap(listWorkdaySteps), ...recentSteps], 'at');
};

export { listHistorySteps };
