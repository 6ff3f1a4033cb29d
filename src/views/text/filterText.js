import { joinDetails } from './phrases.js';
import { formatShortDate } from './timeText.js';

const NO_FILTERS = { siteId: null, lockId: null, userId: null, fromDate: null, toDate: null };

const describeDateRange = ({ fromDate, toDate }) => {
  const [from, to] = [fromDate, toDate].map(date => date && formatShortDate(date));
  if (from && to) {
    return fromDate === toDate ? from : `${from} to ${to}`;
  }
  return (from && `Since ${from}`) ?? (to && `Until ${to}`);
};

/** An empty string means that nothing is filtered. */
const describeFilters = (filters, { site, lock, member }) =>
  joinDetails([
    filters.siteId && (site?.name ?? 'One site'),
    filters.lockId && (lock?.name ?? 'One lock'),
    filters.userId && (member?.displayName ?? 'One person'),
    describeDateRange(filters),
  ]);

export { describeFilters, NO_FILTERS };
