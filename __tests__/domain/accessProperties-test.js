import fc from 'fast-check';
import range from 'lodash-es/range.js';
import moment from 'moment-timezone';

import { evaluateAccess, getAccessIntervals } from '../../functions/domain/access.js';
import { DAY_MS, MINUTE_MS } from '../../functions/domain/limits.js';

const FIRST_TIME = Date.UTC(2026, 0, 1);
const LAST_TIME = Date.UTC(2030, 0, 1);

/** The rule as a person reads it off the site's wall clock, with no interval arithmetic. */
const matchesWallClock = (permission, timeZone, time) => {
  const { type, weekdays, startTime, endTime, startsAt, endsAt } = permission;
  if (type === 'timeBound') {
    return startsAt <= time && time < endsAt;
  }
  const localTime = moment.tz(time, timeZone);
  const timeOfDay = localTime.format('HH:mm');
  const startedToday = weekdays.includes(localTime.day()) && timeOfDay >= startTime;
  const startedYesterday = weekdays.includes((localTime.day() + 6) % 7);
  return startTime < endTime
    ? startedToday && timeOfDay < endTime
    : startedToday || (startedYesterday && timeOfDay < endTime);
};

// Half of the times fall between 23:00 and 04:00, where clocks change.
const timeOfDayArbitrary = fc
  .oneof(fc.integer({ min: 0, max: 1439 }), fc.integer({ min: -60, max: 240 }))
  .map(minutes => moment.utc(minutes * MINUTE_MS).format('HH:mm'));

const createPermissionArbitrary = from =>
  fc.oneof(
    {
      weight: 4,
      arbitrary: fc
        .record({
          type: fc.constant('recurring'),
          weekdays: fc.subarray(range(7), { minLength: 1 }),
          startTime: timeOfDayArbitrary,
          endTime: timeOfDayArbitrary,
        })
        .filter(({ startTime, endTime }) => startTime !== endTime),
    },
    fc
      .integer({ min: from - DAY_MS, max: from + DAY_MS })
      .map(startsAt => ({ type: 'timeBound', startsAt, endsAt: startsAt + DAY_MS / 4 })),
  );

/** A time within the day before an offset change of `timeZone`, or any time if it has none. */
const createStartArbitrary = timeZone => {
  const changeTimes = moment.tz
    .zone(timeZone)
    .untils.filter(time => time > FIRST_TIME && time < LAST_TIME);
  const anchorArbitrary =
    changeTimes.length > 0
      ? fc.constantFrom(...changeTimes)
      : fc.integer({ min: FIRST_TIME, max: LAST_TIME });
  return anchorArbitrary.chain(anchor => fc.integer({ min: anchor - DAY_MS, max: anchor }));
};

const scenarioArbitrary = fc
  .constantFrom(...moment.tz.names())
  .chain(timeZone =>
    createStartArbitrary(timeZone).chain(from =>
      fc
        .array(createPermissionArbitrary(from), { minLength: 1, maxLength: 3 })
        .map(schedules => ({ timeZone, from, schedules })),
    ),
  );

test('the rule, the intervals and the wall clock agree in any zone across offset changes', () => {
  const property = fc.property(scenarioArbitrary, ({ timeZone, from, schedules }) => {
    const to = from + DAY_MS;
    const permissions = schedules.map(schedule => ({ ...schedule, lockIds: ['gate'] }));
    const subject = { role: 'worker', permissions, lockId: 'gate', site: { timeZone } };
    const intervals = getAccessIntervals({ ...subject, from, to });
    const boundaryTimes = intervals.flat().flatMap(time => [time - 1, time]);
    const times = [...range(from, to, 20 * MINUTE_MS), ...boundaryTimes].filter(
      time => time >= from && time < to,
    );

    const expectedTimes = times.filter(time =>
      permissions.some(permission => matchesWallClock(permission, timeZone, time)),
    );
    expect(
      times.filter(now => evaluateAccess({ ...subject, now, position: null }).allowed),
    ).toEqual(expectedTimes);
    expect(
      times.filter(time => intervals.some(([start, end]) => start <= time && time < end)),
    ).toEqual(expectedTimes);
  });
  fc.assert(property, { seed: 1, numRuns: 400 });
});
