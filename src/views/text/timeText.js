import moment from 'moment-timezone';

import { MINUTE_MS } from '../../../functions/domain/limits.js';

const DATE_FORMAT = 'YYYY-MM-DD';

// The no-break space keeps "AM" on the same line as its time.
const TIME_FORMAT = 'h:mm\u00A0A';

const toSiteDate = (time, timeZone) => moment.tz(time, timeZone).format(DATE_FORMAT);

const addDays = (date, dayCount) => moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

const formatDate = date => moment.utc(date).format('ddd, MMM D, YYYY');

const formatShortDate = date => moment.utc(date).format('MMM D');

const formatTimeOfDay = timeOfDay => moment.utc(timeOfDay, 'HH:mm').format(TIME_FORMAT);

const formatTime = (time, timeZone) => moment.tz(time, timeZone).format(TIME_FORMAT);

const formatDateTime = (time, timeZone) =>
  moment.tz(time, timeZone).format(`ddd, MMM D, YYYY, ${TIME_FORMAT} z`);

const formatShortDateTime = (time, timeZone) =>
  moment.tz(time, timeZone).format(`MMM D, ${TIME_FORMAT} z`);

const formatExactTime = (time, timeZone) =>
  moment.tz(time, timeZone).format('ddd, MMM D, YYYY, h:mm:ss A z');

const formatZoneName = (time, timeZone) => moment.tz(time, timeZone).format('z');

const formatPhoneWeekdayTime = time => moment(time).format(`ddd ${TIME_FORMAT}`);

/** The time alone on the same day as `now`, with the weekday within a week, else with the date. */
const formatRelativeTime = (time, timeZone, now) => {
  const today = moment.utc(toSiteDate(now, timeZone));
  const dayCount = Math.abs(today.diff(moment.utc(toSiteDate(time, timeZone)), 'days'));
  if (dayCount === 0) {
    return formatTime(time, timeZone);
  }
  return moment
    .tz(time, timeZone)
    .format(dayCount < 7 ? `ddd ${TIME_FORMAT}` : `MMM D, ${TIME_FORMAT}`);
};

const formatDayTitle = (date, today) => {
  if (date === today) {
    return 'Today';
  }
  return date === addDays(today, -1) ? 'Yesterday' : formatDate(date);
};

const formatDuration = durationMs => {
  const duration = moment.duration(Math.max(durationMs, 0));
  const hourCount = Math.floor(duration.asHours());
  if (hourCount >= 48) {
    return `${Math.floor(duration.asDays())} days`;
  }
  if (hourCount === 0) {
    return duration.minutes() === 0 ? 'under 1 min' : `${duration.minutes()} min`;
  }
  return duration.minutes() === 0 ? `${hourCount} h` : `${hourCount} h ${duration.minutes()} min`;
};

/** Rounded down to whole hours after the first hour. */
const formatAge = (time, now) => {
  const ageMs = now - time;
  const hourMs = 60 * MINUTE_MS;
  if (ageMs < MINUTE_MS) {
    return 'just now';
  }
  return `${formatDuration(ageMs < hourMs ? ageMs : ageMs - (ageMs % hourMs))} ago`;
};

const formatTimeLeft = (endTime, now) => `${Math.ceil((endTime - now) / MINUTE_MS)} min left`;

export {
  addDays,
  formatAge,
  formatDate,
  formatDateTime,
  formatDayTitle,
  formatDuration,
  formatExactTime,
  formatRelativeTime,
  formatPhoneWeekdayTime,
  formatShortDate,
  formatShortDateTime,
  formatTime,
  formatTimeLeft,
  formatTimeOfDay,
  formatZoneName,
  toSiteDate,
};
