import moment from 'moment';

import { formatDateTime, formatShortDateTime, formatTimeOfDay } from './timeText.js';

const SCHEDULE_TYPE_LABELS = {
  recurring: 'Recurring',
  timeBound: 'Set dates',
  geofenced: 'On site only',
  alwaysOn: 'Always',
};

const SCHEDULE_TYPE_ICONS = {
  recurring: 'calendar-sync',
  timeBound: 'calendar-range',
  geofenced: 'map-marker-radius',
  alwaysOn: 'infinity',
};

const getDayName = weekday => moment.weekdaysShort(weekday % 7);

const describeWeekdays = weekdays => {
  if (weekdays.length === 7) {
    return 'Every day';
  }
  const isRange = weekdays.length > 2 && weekdays.at(-1) - weekdays[0] === weekdays.length - 1;
  return isRange
    ? `${getDayName(weekdays[0])} to ${getDayName(weekdays.at(-1))}`
    : weekdays.map(getDayName).join(', ');
};

const describeRecurringSchedule = ({ weekdays, startTime, endTime }) => {
  const [start, end] = [startTime, endTime].map(formatTimeOfDay);
  if (endTime > startTime) {
    return `${describeWeekdays(weekdays)}, ${start} to ${end}`;
  }
  return weekdays.length === 1
    ? `${getDayName(weekdays[0])} ${start} to ${getDayName(weekdays[0] + 1)} ${end}`
    : `${describeWeekdays(weekdays)}, ${start} to ${end} the next day`;
};

/** The time rule of a permission or a code, in one phrase. */
const describeSchedule = (schedule, timeZone) => {
  if (schedule.type === 'alwaysOn') {
    return 'Any time, until revoked';
  }
  if (schedule.type === 'recurring') {
    return describeRecurringSchedule(schedule);
  }
  const start = formatShortDateTime(schedule.startsAt, timeZone);
  const end = formatDateTime(schedule.endsAt, timeZone);
  return `${start} to ${end}${schedule.type === 'geofenced' ? ', on site only' : ''}`;
};

export { describeSchedule, SCHEDULE_TYPE_ICONS, SCHEDULE_TYPE_LABELS };
