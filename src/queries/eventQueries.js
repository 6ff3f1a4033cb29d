import { usePagedServerQuery, useServerQuery } from './useServerQuery.js';

const selectEvents = ({ pages }) => pages.flatMap(page => page.events);

const selectEvent = response => response.event;

const selectPeriods = ({ pages }) => pages.flatMap(page => page.periods);

const useEvents = filters =>
  usePagedServerQuery('listEvents', { filters }, { select: selectEvents });

const useEvent = eventId => useServerQuery('getEvent', { eventId }, { select: selectEvent });

const useHolderPeriods = (lockId, date) =>
  usePagedServerQuery('listHolderPeriods', { lockId, date }, { select: selectPeriods });

export { useEvent, useEvents, useHolderPeriods };
