import { createSelector } from '@reduxjs/toolkit';
import uniq from 'lodash-es/uniq.js';

import { sortByName } from '../../sortByName.js';
import { selectLocksBySiteId } from './lockSelectors.js';

const selectSite = (state, siteId) => state.snapshot.sitesById[siteId];

const selectSites = createSelector([state => state.snapshot.sitesById], sitesById =>
  sortByName(Object.values(sitesById)),
);

const selectSitesWithLocks = createSelector(
  [selectSites, selectLocksBySiteId],
  (sites, locksBySiteId) => sites.map(site => ({ ...site, locks: locksBySiteId[site.id] ?? [] })),
);

/** The distinct sites of `lockIds`, in the order of those ids. */
const selectSitesOfLocks = createSelector(
  [state => state.locks, state => state.snapshot.sitesById, (_state, lockIds) => lockIds],
  (locksById, sitesById, lockIds) =>
    uniq(lockIds.map(lockId => sitesById[locksById[lockId]?.siteId])).filter(Boolean),
);

/** The zone in which dates for `lockIds` are entered and shown: the first lock's, else any site's. */
const selectTimeZoneOfLocks = (state, lockIds) =>
  (selectSitesOfLocks(state, lockIds)[0] ?? selectSites(state)[0])?.timeZone ?? 'UTC';

export { selectSite, selectSites, selectSitesOfLocks, selectSitesWithLocks, selectTimeZoneOfLocks };
