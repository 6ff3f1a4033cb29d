import { useRef, useState } from 'react';
import { useSelector } from 'react-redux';

import { useEvents } from '../queries/eventQueries.js';
import { useActiveMembers } from '../queries/memberQueries.js';
import { selectLock } from '../redux/selectors/lockSelectors.js';
import { selectIsManager } from '../redux/selectors/sessionSelectors.js';
import { selectSite } from '../redux/selectors/siteSelectors.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import EmptyState from './components/EmptyState.js';
import EventFilterFields from './components/EventFilterFields.js';
import EventRow from './components/EventRow.js';
import ExportControls from './components/ExportControls.js';
import HeaderAction from './components/HeaderAction.js';
import PagedList from './components/PagedList.js';
import Screen from './components/Screen.js';
import Sheet from './components/Sheet.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useEventsWithQueue } from './hooks/useEventsWithQueue.js';
import { buildDaySections } from './text/daySections.js';
import { describeFilters, NO_FILTERS } from './text/filterText.js';

const renderEvent = ({ item }) => <EventRow event={item} />;

const Events = ({ route }) => {
  const now = useCurrentTime();
  const sheetRef = useRef(null);
  const [filters, setFilters] = useState({ ...NO_FILTERS, ...route.params?.filters });
  const isManager = useSelector(selectIsManager);
  const query = useEvents(filters);
  const events = useEventsWithQueue(query.data, filters);
  const members = useActiveMembers({ isEnabled: filters.userId !== null }).data;
  const filterSummary = describeFilters(filters, {
    site: useSelector(state => selectSite(state, filters.siteId)),
    lock: useSelector(state => selectLock(state, filters.lockId)),
    member: members?.find(member => member.userId === filters.userId),
  });

  const handleApply = nextFilters => {
    setFilters(nextFilters);
    sheetRef.current.dismiss();
  };

  const emptyState = filterSummary ? (
    <EmptyState
      icon="filter-variant"
      title="No activity yet"
      message="Nothing matches these filters."
      action={{ label: 'Clear filters', variant: 'outline', onPress: () => setFilters(NO_FILTERS) }}
    />
  ) : (
    <EmptyState
      icon="history"
      title="No activity yet"
      message="Every unlock, lock and transfer shows up here."
    />
  );

  return (
    <Screen
      title="Activity"
      subtitle={filterSummary || (isManager ? 'All sites' : 'Your activity')}
      action={
        <HeaderAction
          label="Filter"
          icon="filter-variant"
          onPress={() => sheetRef.current.present()}
        />
      }
      footer={isManager && query.data?.length > 0 && <ExportControls filters={filters} />}>
      <ConnectionNotice />
      <PagedList
        query={query}
        sections={buildDaySections(events, now)}
        renderItem={renderEvent}
        empty={emptyState}
      />
      <Sheet ref={sheetRef} title="Filter Activity">
        <EventFilterFields filters={filters} onApply={handleApply} />
      </Sheet>
    </Screen>
  );
};

export default Events;
