import {
  evaluateAccess,
  findNextAccessTime,
  getAccessIntervals,
} from '../../functions/domain/access.js';

const site = { lat: 41.8781, lng: -87.6298, radiusM: 200, timeZone: 'America/Chicago' };

const NOON = Date.parse('2027-01-12T12:00:00-06:00');
const WEEKDAYS = {
  type: 'recurring',
  weekdays: [1, 2, 3, 4, 5],
  startTime: '07:00',
  endTime: '17:00',
};
const FRIDAY_NIGHT = { type: 'recurring', weekdays: [5], startTime: '22:00', endTime: '06:00' };
const UNTIL_NOON = { type: 'timeBound', startsAt: NOON - 1000, endsAt: NOON };
const GEOFENCED = { type: 'geofenced', startsAt: NOON, endsAt: NOON + 1000 };

const buildSubject = (...schedules) => ({
  role: 'worker',
  lockId: 'gate',
  site,
  permissions: schedules.map(schedule => ({ lockIds: ['gate'], revokedAt: null, ...schedule })),
});

const getReason = (schedule, now, position = null) =>
  evaluateAccess({ ...buildSubject(schedule), now, position }).reason;

const getPositionAt = (distanceM, accuracyM) => ({
  lat: site.lat + distanceM / 111_320,
  lng: site.lng,
  accuracyM,
});

describe('evaluateAccess', () => {
  test('allows a manager without a permission', () => {
    expect(
      evaluateAccess({ ...buildSubject(), role: 'manager', now: NOON, position: null }),
    ).toEqual({ allowed: true, reason: null });
  });

  test.each([
    ['is revoked', { revokedAt: NOON }],
    ['names another lock', { lockIds: ['toolBox'] }],
  ])('ignores a permission that %s', (_description, fields) => {
    expect(getReason({ type: 'alwaysOn', ...fields }, NOON)).toBe('noPermission');
  });

  test.each([
    ['2027-03-12T12:30Z', 'outsideSchedule'],
    ['2027-03-13T14:00Z', 'outsideSchedule'],
    ['2027-03-15T12:30Z', null],
    ['2027-03-15T22:30Z', 'outsideSchedule'],
  ])('follows site time across daylight saving: %s gives %s', (time, expectedReason) => {
    expect(getReason(WEEKDAYS, Date.parse(time))).toBe(expectedReason);
  });

  test.each([
    ['2027-01-15T02:00:00-06:00', 'outsideSchedule'],
    ['2027-01-15T23:59:30-06:00', null],
    ['2027-01-16T02:00:00-06:00', null],
    ['2027-01-16T06:00:00-06:00', 'outsideSchedule'],
  ])('counts a night window to the Friday it starts on: %s gives %s', (time, expectedReason) => {
    expect(getReason(FRIDAY_NIGHT, Date.parse(time))).toBe(expectedReason);
  });

  test('includes the start and excludes the end of a time-bound permission', () => {
    const reasons = [-1001, -1000, -1, 0].map(offsetMs => getReason(UNTIL_NOON, NOON + offsetMs));

    expect(reasons).toEqual(['outsideSchedule', null, null, 'outsideSchedule']);
  });

  test.each(['startsAt', 'endsAt'])('never takes a missing %s for always-on', field => {
    expect(getReason({ ...UNTIL_NOON, [field]: null }, NOON - 1)).toBe('outsideSchedule');
  });

  test.each([
    [150, 10, null],
    [200, 100, null],
    [201, 10, 'outsideSiteArea'],
    [500, 10, 'outsideSiteArea'],
    [0, 101, 'locationInaccurate'],
    [500, 400, 'locationInaccurate'],
    [0, -1, 'locationInaccurate'],
  ])(
    'at %i m from a geofence center, accurate to %i m, gives %s',
    (distanceM, accuracyM, expectedReason) => {
      expect(getReason(GEOFENCED, NOON, getPositionAt(distanceM, accuracyM))).toBe(expectedReason);
    },
  );

  test('asks for a location only inside the time window of a geofenced permission', () => {
    expect(getReason(GEOFENCED, NOON)).toBe('locationNeeded');
    expect(getReason(GEOFENCED, NOON - 1)).toBe('outsideSchedule');
  });

  test('needs no location when another permission allows', () => {
    const subject = buildSubject(GEOFENCED, WEEKDAYS);

    expect(evaluateAccess({ ...subject, now: NOON, position: null }).allowed).toBe(true);
  });
});

test('getAccessIntervals joins permissions that touch', () => {
  const intervals = getAccessIntervals({
    ...buildSubject(GEOFENCED, UNTIL_NOON),
    from: 0,
    to: NOON + 500,
  });

  expect(intervals).toEqual([[NOON - 1000, NOON + 500]]);
});

describe('findNextAccessTime', () => {
  const findAfter = (schedule, time) =>
    findNextAccessTime({ ...buildSubject(schedule), now: Date.parse(time) });

  test('finds Monday morning on a Saturday', () => {
    expect(findAfter(WEEKDAYS, '2027-01-16T08:00-06:00')).toBe(
      Date.parse('2027-01-18T07:00-06:00'),
    );
  });

  test('finds a start that is years ahead', () => {
    expect(findAfter(GEOFENCED, '2020-01-01T00:00Z')).toBe(NOON);
  });

  test('passes over a window that daylight saving skips', () => {
    const schedule = { type: 'recurring', weekdays: [0], startTime: '02:00', endTime: '02:30' };

    expect(findAfter(schedule, '2027-03-07T03:00-06:00')).toBe(
      Date.parse('2027-03-21T02:00-05:00'),
    );
  });

  test('finds nothing once access has ended', () => {
    expect(findAfter(UNTIL_NOON, '2027-02-01T00:00Z')).toBeNull();
  });
});
