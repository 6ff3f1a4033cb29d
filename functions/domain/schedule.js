import range from 'lodash-es/range.js';
import sortBy from 'lodash-es/sortBy.js';
import moment from 'moment-timezone';

import { DAY_MS, MINUTE_MS } from './limits.js';

// An interval is [start, end) in epoch milliseconds.

const clipIntervals = (intervals, from, to) =>
  intervals
    .map(([start, end]) => [Math.max(start, from), Math.min(end, to)])
    .filter(([start, end]) => start < end);

/** Sorts `intervals` and joins those that overlap or touch. */
const mergeIntervals = intervals => {
  const merged = [];
  for (const [start, end] of sortBy(intervals, interval => interval[0])) {
    const previous = merged[merged.length - 1];
    if (previous && start <= previous[1]) {
      previous[1] = Math.max(previous[1], end);
    } else {
      merged.push([start, end]);
    }
  }
  return merged;
};

/** Splits [from, to) at each change of the UTC offset of `timeZone`. */
const splitByUtcOffset = (timeZone, from, to) => {
  const zone = moment.tz.zone(timeZone);
  const starts = [from, ...zone.untils.filter(changeAt => changeAt > from && changeAt < to)];
  return starts.map((start, index) => ({
    start,
    end: starts[index + 1] ?? to,
    offsetMs: -Math.round(zone.utcOffset(start) * MINUTE_MS),
  }));
};

/**
 * Windows follow the site's wall clock. Each span of constant UTC offset is handled separately, so
 * a time that daylight saving skips never matches and a time that it repeats matches twice.
 */
const getRecurringIntervals = ({ weekdays, startTime, endTime }, timeZone, from, to) => {
  const startMs = moment.duration(startTime).asMilliseconds();
  const endMs = moment.duration(endTime).asMilliseconds() + (endTime < startTime ? DAY_MS : 0);

  return splitByUtcOffset(timeZone, from, to).flatMap(({ start, end, offsetMs }) => {
    // A window that spans midnight belongs to the day on which it starts.
    const previousLocalMidnight = (Math.floor((start + offsetMs) / DAY_MS) - 1) * DAY_MS;
    const windows = range(previousLocalMidnight, end + offsetMs, DAY_MS)
      .filter(localMidnight => weekdays.includes(new Date(localMidnight).getUTCDay()))
      .map(localMidnight => [localMidnight + startMs - offsetMs, localMidnight + endMs - offsetMs]);
    return clipIntervals(windows, start, end);
  });
};

/** The intervals within [from, to) in which the time rule of `schedule` matches. */
const getScheduleIntervals = (schedule, timeZone, from, to) => {
  if (schedule.type === 'alwaysOn') {
    return [[from, to]];
  }
  if (schedule.type === 'recurring') {
    return getRecurringIntervals(schedule, timeZone, from, to);
  }
  const hasBothLimits = Number.isFinite(schedule.startsAt) && Number.isFinite(schedule.endsAt);
  return hasBothLimits ? clipIntervals([[schedule.startsAt, schedule.endsAt]], from, to) : [];
};

const hasScheduleEnded = ({ endsAt }, now) => Number.isFinite(endsAt) && endsAt <= now;

export { getScheduleIntervals, hasScheduleEnded, mergeIntervals };
