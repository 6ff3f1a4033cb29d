import { useState } from 'react';

import { useHolderPeriods } from '../queries/eventQueries.js';
import EmptyState from './components/EmptyState.js';
import HolderLookup from './components/HolderLookup.js';
import ListRow from './components/ListRow.js';
import PagedList from './components/PagedList.js';
import Screen from './components/Screen.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { buildDaySections } from './text/daySections.js';
import { describePeriod } from './text/periodText.js';
import { formatDuration, toSiteDate } from './text/timeText.js';

const HolderPeriods = ({ lock, site, navigation }) => {
  const now = useCurrentTime();
  const [time, setTime] = useState(null);
  const date = time === null ? null : toSiteDate(time, site.timeZone);
  const query = useHolderPeriods(lock.id, date);

  const renderPeriod = ({ item: period }) => (
    <ListRow
      icon="account"
      tone={period.endEvent ? 'neutral' : 'unlocked'}
      title={period.userName}
      subtitle={describePeriod(period)}
      onPress={() => navigation.navigate('event', { eventId: period.startEvent.id })}
      sideText={formatDuration((period.endEvent?.at ?? now) - period.startEvent.at)}
    />
  );

  return (
    <Screen title="Who Had It" subtitle={lock.name}>
      <PagedList
        query={query}
        sections={buildDaySections(query.data ?? [], now, period => period.startEvent)}
        renderItem={renderPeriod}
        header={
          <HolderLookup
            lock={lock}
            timeZone={site.timeZone}
            time={time}
            periods={query.data}
            onTimeChange={setTime}
          />
        }
        empty={
          <EmptyState
            icon="account-search"
            title={date ? 'Not opened that day' : 'Not opened yet'}
          />
        }
      />
    </Screen>
  );
};

export default HolderPeriods;
