import { useSelector } from 'react-redux';

import { partitionLocksByStatus } from '../redux/selectors/attentionSelectors.js';
import { selectLocksInService } from '../redux/selectors/lockSelectors.js';
import { selectOrganizationName } from '../redux/selectors/sessionSelectors.js';
import { selectSitesWithLocks } from '../redux/selectors/siteSelectors.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import EmptyState from './components/EmptyState.js';
import HeaderAction from './components/HeaderAction.js';
import Icon from './components/Icon.js';
import ListRow from './components/ListRow.js';
import Notice from './components/Notice.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import SiteLockRow from './components/SiteLockRow.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useRefreshOnFocus } from './hooks/useRefreshOnFocus.js';
import { formatCount, joinDetails } from './text/phrases.js';

const Sites = ({ navigation }) => {
  const now = useCurrentTime();
  const refresh = useRefreshOnFocus();
  const organizationName = useSelector(selectOrganizationName);
  const sites = useSelector(selectSitesWithLocks);
  const sitesById = useSelector(state => state.snapshot.sitesById);
  const locks = useSelector(selectLocksInService);
  const { openLocks, problemLocks } = partitionLocksByStatus(locks, { now });
  const isEverythingLocked = locks.length > 0 && locks.every(lock => lock.state === 'locked');
  const addAction = {
    label: 'Add site',
    icon: 'plus',
    onPress: () => navigation.navigate('editSite'),
  };

  const renderOpenLock = ({ item }) => (
    <SiteLockRow lock={item} siteName={sitesById[item.siteId].name} now={now} />
  );

  const renderSite = ({ item: site }) => {
    const countSiteLocks = candidates => candidates.filter(lock => lock.siteId === site.id).length;
    const openCount = countSiteLocks(openLocks);
    const problemCount = countSiteLocks(problemLocks);
    return (
      <ListRow
        icon="map-marker"
        tone={openCount > 0 ? 'unlocked' : 'neutral'}
        title={site.name}
        subtitle={joinDetails([
          formatCount(site.locks.length, 'lock'),
          `${openCount} open`,
          problemCount > 0 && `${problemCount} to check`,
        ])}
        onPress={() => navigation.navigate('site', { siteId: site.id })}>
        <Icon name="chevron-right" />
      </ListRow>
    );
  };

  const allLockedNotice = (
    <Notice
      icon="check-circle"
      tone="locked"
      message="Every lock was locked when last seen."
      isStrip
    />
  );

  return (
    <Screen title="Sites" subtitle={organizationName} action={<HeaderAction {...addAction} />}>
      <ConnectionNotice />
      <RowList
        sections={[
          { key: 'sites', title: 'Your sites', data: sites, renderItem: renderSite },
          { key: 'open', title: 'Open now', data: openLocks, renderItem: renderOpenLock },
        ]}
        header={isEverythingLocked ? allLockedNotice : null}
        onRefresh={refresh}
        empty={
          <EmptyState
            icon="map-marker"
            title="No sites yet"
            message="Add a jobsite, then pair its locks."
            action={addAction}
          />
        }
      />
    </Screen>
  );
};

export default Sites;
