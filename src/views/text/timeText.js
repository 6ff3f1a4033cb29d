import moment from 'moment-timezone';

import { MINUTE_MS } from '../../../functions/domain/limits.js';

const DATE_FORMAT = 'YYYY-MM-DD';

const toSiteDate = (time, timeZone) => moment.tz(time, timeZone).format(DATE_FORMAT);

const addDays = (date, dayCount) => moment.utc(date).add(dayCount, 'days').format(DATE_FORMAT);

const formatDate = date => moment.utc(date).format('ddd, MMM D, YYYY');

const formatShortDate = date => moment.utc(date).format('MMM D');

const formatTimeOfDay = timeOfDay => moment.utc(timeOfDay, 'HH:mm').format('h:mm A');

const formatTime = (time, timeZone) => moment.tz(time, timeZone).format('h:mm A');

const formatDateTime = (time, timeZone) =>
  moment.tz(time, timeZone).format('ddd, MMM D, YYYY, h:mm A z');

const formatExactTime = (time, timeZone) =>
  moment.tz(time, timeZone).format('ddd, MMM D, YYYY, h:mm:ss A z');

const formatZoneName = (time, timeZone) => moment.tz(time, timeZone).format('z');

const formatPhoneWeekdayTime = time => moment(time).format('ddd h:mm A');

/** The time alone on the same day as `now`, with the weekday within a week, else with the date. */
const formatNearbyTime = (time, timeZone, now) => {
  const today = moment.utc(toSiteDate(now, timeZone));
  const dayCount = Math.abs(today.diff(moment.utc(toSiteDate(time, timeZone)), 'days'));
  if (dayCount === 0) {
    return formatTime(time, timeZone);
  }
  return moment.tz(time, timeZone).format(dayCount < 7 ? 'ddd h:mm A' : 'MMM D, h:mm A');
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
  formatNearbyTime,
  formatPhoneWeekdayTime,
  formatShortDate,
  formatTime,
  formatTimeLeft,
  formatTimeOfDay,
  formatZoneName,
  toSiteDate,
};
