import keyBy from 'lodash-es/keyBy.js';
import orderBy from 'lodash-es/orderBy.js';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { isAttempt, isWaiting } from '../../redux/actions/queueActions.js';
import { selectUser } from '../../redux/selectors/sessionSelectors.js';
import { toSiteDate } from '../text/timeText.js';
import { useQueueItems } from './useQueueItems.js';

const RESULTS_BY_OUTCOME = {
  confirmed: 'success',
  unconfirmed: 'unconfirmed',
  failed: 'failed',
  denied: 'failed',
};

const toWaitingEvent = ({ payload, siteId, lockName, photoUri }, user, site) => ({
  id: payload.id,
  isWaiting: true,
  siteId,
  timeZone: site.timeZone,
  lockId: payload.lockId,
  lockName,
  userId: user.userId,
  userName: user.displayName,
  action: payload.outcome === 'denied' ? 'denied' : payload.action,
  result: RESULTS_BY_OUTCOME[payload.outcome],
  reason: payload.reason,
  auditFlags: [],
  localPhotoUri: photoUri,
  at: payload.at,
});

const matchesFilters = (event, { fromDate, toDate, ...ids }) => {
  const date = toSiteDate(event.at, event.timeZone);
  const matchesIds = Object.entries(ids).every(([name, id]) => id === null || event[name] === id);
  return matchesIds && date >= (fromDate ?? date) && date <= (toDate ?? date);
};

/** `serverEvents` together with the user's queued events and photos, newest first. */
const useEventsWithQueue = (serverEvents, filters) => {
  const queueItems = useQueueItems();
  const user = useSelector(selectUser);
  const sitesById = useSelector(state => state.snapshot.sitesById);

  return useMemo(() => {
    const attempts = (queueItems ?? []).filter(isAttempt).filter(isWaiting);
    const attemptsById = keyBy(attempts, item => item.payload.id);
    const storedEvents = (serverEvents ?? []).map(event => {
      const localPhotoUri = attemptsById[event.clientEventId]?.photoUri;
      return localPhotoUri ? { ...event, localPhotoUri } : event;
    });

    // The server may have an event whose response was lost, or whose record another phone relayed.
    const storedAttemptIds = new Set(storedEvents.map(event => event.clientEventId));
    const waitingEvents = attempts
      .filter(item => item.stage === 'event' && !storedAttemptIds.has(item.payload.id))
      .filter(item => item.siteId in sitesById)
      .map(item => toWaitingEvent(item, user, sitesById[item.siteId]))
      .filter(event => matchesFilters(event, filters));

    return orderBy([...waitingEvents, ...storedEvents], 'at', 'desc');
  }, [filters, queueItems, serverEvents, sitesById, user]);
};

export { useEventsWithQueue };
