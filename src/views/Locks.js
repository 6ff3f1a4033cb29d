import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { MINUTE_MS } from '../../functions/domain/limits.js';
import { useAccount } from '../queries/accountQueries.js';
import { refreshSnapshot } from '../redux/actions/snapshotActions.js';
import { selectLocksHeldBy, selectLocksInService } from '../redux/selectors/lockSelectors.js';
import {
  selectIsManager,
  selectOrganizationName,
  selectUserId,
} from '../redux/selectors/sessionSelectors.js';
import { selectSitesWithLocks } from '../redux/selectors/siteSelectors.js';
import Button from './components/Button.js';
import CardStack from './components/CardStack.js';
import ConnectionNotice from './components/ConnectionNotice.js';
import EmptyState from './components/EmptyState.js';
import InviteCard from './components/InviteCard.js';
import LockRow from './components/LockRow.js';
import OfflineAccessNote from './components/OfflineAccessNote.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import SearchField from './components/SearchField.js';
import SyncBadge from './components/SyncBadge.js';
import TransferCard from './components/TransferCard.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { usePendingTransfers } from './hooks/usePendingTransfers.js';
import { usePositionPrefetch } from './hooks/usePositionPrefetch.js';
import { filterBySearch } from './text/search.js';

// A list that fits on one screen needs no search.
const MIN_SEARCHABLE_LOCK_COUNT = 7;

const Locks = ({ navigation }) => {
  const dispatch = useDispatch();
  const now = useCurrentTime();
  const userId = useSelector(selectUserId);
  const isManager = useSelector(selectIsManager);
  const organizationName = useSelector(selectOrganizationName);
  const lockCount = useSelector(selectLocksInService).length;
  const heldLocks = useSelector(state => selectLocksHeldBy(state, userId));
  const sites = useSelector(selectSitesWithLocks);
  const transfers = usePendingTransfers();
  const invites = useAccount().data?.invites ?? [];
  const [searchText, setSearchText] = useState('');
  usePositionPrefetch({ intervalMs: 2 * MINUTE_MS });

  const searchLocks = (locks, siteName) =>
    filterBySearch(locks, searchText, lock => [lock.name, lock.serial, siteName]);

  const sections = [
    { key: 'held', title: 'You are responsible for', data: searchLocks(heldLocks) },
    ...sites.map(site => ({
      key: site.id,
      title: site.name,
      data: searchLocks(site.locks, site.name).filter(lock => !heldLocks.includes(lock)),
    })),
  ];

  const addLockAction = {
    label: 'Add lock',
    icon: 'plus',
    onPress: () => navigation.navigate('addLock'),
  };

  const renderEmptyState = () => {
    if (lockCount > 0) {
      return <EmptyState icon="magnify" title="No matches" message="Try a lock or site name." />;
    }
    const message = isManager
      ? 'Stand next to a lock and pair it with your phone.'
      : 'Locks show up here when a manager gives you access. Pull down to check again.';
    return (
      <EmptyState
        icon="lock"
        title="No locks yet"
        message={message}
        action={isManager && addLockAction}
      />
    );
  };

  const requests = (
    <CardStack>
      {transfers.map(transfer => (
        <TransferCard key={transfer.id} transfer={transfer} now={now} />
      ))}
      {invites.map(invite => (
        <InviteCard key={invite.orgId} invite={invite} />
      ))}
    </CardStack>
  );

  const footer = (
    <CardStack>
      {isManager && <Button variant="outline" {...addLockAction} />}
      <OfflineAccessNote now={now} />
    </CardStack>
  );

  return (
    <Screen title="My Locks" subtitle={organizationName} action={<SyncBadge />}>
      <ConnectionNotice />
      {(lockCount >= MIN_SEARCHABLE_LOCK_COUNT || searchText !== '') && (
        <SearchField label="Search locks" value={searchText} onChange={setSearchText} />
      )}
      <RowList
        // A new request returns the list to the top, where its card is.
        key={transfers.map(transfer => transfer.id).join()}
        sections={sections}
        renderItem={({ item }) => <LockRow lock={item} now={now} />}
        header={transfers.length + invites.length > 0 ? requests : null}
        empty={renderEmptyState()}
        footer={lockCount > 0 && searchText === '' ? footer : null}
        onRefresh={() => dispatch(refreshSnapshot())}
      />
    </Screen>
  );
};

export default Locks;
