import groupBy from 'lodash-es/groupBy.js';

import { formatDayTitle, toSiteDate } from './timeText.js';

/** Groups `items` into list sections by the site day of `getEvent(item)`. */
const buildDaySections = (items, now, getEvent = item => item) => {
  const itemsByDate = groupBy(items, item =>
    toSiteDate(getEvent(item).at, getEvent(item).timeZone),
  );
  return Object.entries(itemsByDate).map(([date, data]) => ({
    key: date,
    title: formatDayTitle(date, toSiteDate(now, getEvent(data[0]).timeZone)),
    data,
  }));
};

export { buildDaySections };
