const ALWAYS_ON = { type: 'alwaysOn' };
const WEEKDAYS = [1, 2, 3, 4, 5];
const DAY_SHIFT = { type: 'recurring', weekdays: WEEKDAYS, startTime: '06:00', endTime: '18:00' };
const NIGHT_SHIFT = { type: 'recurring', weekdays: WEEKDAYS, startTime: '18:00', endTime: '06:00' };

const FULTON_LOCKS = ['mainGate', 'toolContainer', 'electricalRoom'];
const BRONZEVILLE_LOCKS = ['deliveryGate', 'officeTrailer'];
const PILSEN_LOCKS = ['depotGate', 'fuelCage', 'scaffoldShed'];

// In both lists, `period` is the `{ startsAt, endsAt }` of temporary access.

const listDemoPermissions = period => [
  { person: 'zofia', locks: [...FULTON_LOCKS, ...PILSEN_LOCKS], schedule: ALWAYS_ON },
  { person: 'tyrell', locks: FULTON_LOCKS, schedule: ALWAYS_ON },
  { person: 'jose', locks: FULTON_LOCKS, schedule: DAY_SHIFT },
  { person: 'linh', locks: BRONZEVILLE_LOCKS, schedule: DAY_SHIFT },
  { person: 'sean', locks: PILSEN_LOCKS, schedule: NIGHT_SHIFT },
  { person: 'priya', locks: BRONZEVILLE_LOCKS, schedule: { type: 'geofenced', ...period } },
  { person: 'renee', locks: ['electricalRoom'], schedule: { type: 'timeBound', ...period } },
];

const listDemoCodes = period => [
  { person: 'walt', lock: 'fuelCage', label: 'Diesel delivery', schedule: ALWAYS_ON },
  {
    person: 'renee',
    lock: 'mainGate',
    label: 'Electrical inspection',
    schedule: { type: 'timeBound', ...period },
  },
];

export { listDemoCodes, listDemoPermissions };
