import moment from 'moment-timezone';

/** Starting values for the fields of every schedule type, so that switching type loses nothing. */
const createScheduleDefaults = (now, timeZone) => ({
  weekdays: [1, 2, 3, 4, 5],
  startTime: '07:00',
  endTime: '17:00',
  startsAt: moment(now).startOf('minute').valueOf(),
  endsAt: moment.tz(now, timeZone).add(1, 'day').hour(17).startOf('hour').valueOf(),
});

export { createScheduleDefaults };
