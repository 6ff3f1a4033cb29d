import { readPage, readQuery } from './documents.js';
import { getHolderAfter, queryHolderEvents } from './events.js';

// Periods are derived from the events on each read, so a record that arrives late corrects them.

const EVENTS_PER_PAGE = 60;

/** The `holderOrder` of the last event whose site date is `operator` `date`, or '' for none. */
const readLastHolderOrder = async (context, lockId, operator, date) => {
  const query = context.organization.events
    .where('lockId', '==', lockId)
    .where('siteDate', operator, date)
    .orderBy('siteDate', 'desc')
    .orderBy('holderOrder', 'desc');
  const [event] = await readQuery(context, query.limit(1));
  return event?.holderOrder ?? '';
};

/** Narrows `query` to the events of `date` and the last one before it, which may still apply. */
const narrowToDate = async (context, query, { lockId, date }) => {
  const bounds = await Promise.all([
    readLastHolderOrder(context, lockId, '<', date),
    readLastHolderOrder(context, lockId, '<=', date),
  ]);
  // Sorted because dates run against the sequence numbers where the lock's clock was set back.
  const [lowerBound, upperBound] = bounds.sort();
  return query.where('holderOrder', '>=', lowerBound).where('holderOrder', '<=', upperBound);
};

/** One page of `{ holder, startEvent, endEvent }`, newest first. An open period has no end. */
const readHolderPeriods = async (context, { lockId, date, cursor }) => {
  const lockQuery = queryHolderEvents(context, lockId, 'desc');
  const query = date ? await narrowToDate(context, lockQuery, { lockId, date }) : lockQuery;
  const pageQuery = cursor ? query.startAfter(cursor) : query;
  const { entities: events, hasMore } = await readPage(context, pageQuery, EVENTS_PER_PAGE);
  if (events.length === 0) {
    return { periods: [], nextCursor: null };
  }
  const [followingEvent = null] = await readQuery(
    context,
    queryHolderEvents(context, lockId, 'asc').startAfter(events[0].holderOrder).limit(1),
  );
  const endEvents = [followingEvent, ...events];
  const periods = events
    .map((startEvent, index) => ({
      holder: getHolderAfter(startEvent),
      startEvent,
      endEvent: endEvents[index],
    }))
    .filter(({ holder }) => holder !== null);
  return { periods, nextCursor: hasMore ? events.at(-1).holderOrder : null };
};

export { readHolderPeriods };
