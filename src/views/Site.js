import { useSelector } from 'react-redux';

import { useActiveMembers } from '../queries/memberQueries.js';
import { partitionLocksByStatus } from '../redux/selectors/attentionSelectors.js';
import { selectSitesWithLocks } from '../redux/selectors/siteSelectors.js';
import Button from './components/Button.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import EmptyState from './components/EmptyState.js';
import HeaderAction from './components/HeaderAction.js';
import MissingItem from './components/MissingItem.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import SiteLockRow from './components/SiteLockRow.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useRefreshOnFocus } from './hooks/useRefreshOnFocus.js';
import { joinDetails } from './text/phrases.js';
import { formatTimeOfDay } from './text/timeText.js';

const Site = ({ navigation, route }) => {
  const { siteId } = route.params;
  const now = useCurrentTime();
  const refresh = useRefreshOnFocus();
  const members = useActiveMembers().data;
  const site = useSelector(selectSitesWithLocks).find(({ id }) => id === siteId);
  if (!site) {
    return <MissingItem title="Site" />;
  }

  const { openLocks, problemLocks, healthyLocks } = partitionLocksByStatus(site.locks, {
    members,
    now,
  });
  const closingText = site.closingTime && `Closes ${formatTimeOfDay(site.closingTime)}`;

  return (
    <Screen
      title={site.name}
      subtitle={joinDetails([closingText, site.addressText])}
      action={
        <HeaderAction
          label="Edit site"
          icon="pencil"
          onPress={() => navigation.navigate('editSite', { siteId })}
        />
      }
      footer={
        <Button
          label="Add lock"
          icon="plus"
          onPress={() => navigation.navigate('addLock', { siteId })}
        />
      }>
      <ConnectionNotice />
      <RowList
        sections={[
          { key: 'open', title: 'Open now', data: openLocks },
          { key: 'problem', title: 'Needs attention', data: problemLocks },
          { key: 'healthy', title: 'Locked', data: healthyLocks },
        ]}
        renderItem={({ item }) => <SiteLockRow lock={item} now={now} />}
        onRefresh={refresh}
        empty={
          <EmptyState
            icon="lock"
            title="No locks here yet"
            message="Stand next to a lock and pair it with your phone."
          />
        }
      />
    </Screen>
  );
};

export default Site;
