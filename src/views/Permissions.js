import keyBy from 'lodash-es/keyBy.js';

import { useActiveMembers } from '../queries/memberQueries.js';
import { usePermissions } from '../queries/permissionQueries.js';
import { sortByName } from '../sortByName.js';
import EmptyState from './components/EmptyState.js';
import HeaderAction from './components/HeaderAction.js';
import ListRow from './components/ListRow.js';
import PermissionRow from './components/PermissionRow.js';
import QueryState from './components/QueryState.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { ROLE_ICONS } from './text/memberText.js';

const renderManager = ({ item }) => (
  <ListRow icon={ROLE_ICONS.manager} title={item.displayName} subtitle="Any time" />
);

const Permissions = ({ lock, navigation }) => {
  const now = useCurrentTime();
  const permissions = usePermissions({ lockId: lock.id });
  const members = useActiveMembers();
  const membersByUserId = keyBy(members.data, 'userId');
  const getMemberName = permission =>
    membersByUserId[permission.userId]?.displayName ?? 'Team member';
  const addAction = {
    label: 'Add permission',
    icon: 'plus',
    onPress: () => navigation.navigate('editPermission', { lockId: lock.id }),
  };

  const renderPermission = ({ item }) => (
    <PermissionRow permission={item} title={getMemberName(item)} now={now} />
  );

  const emptyState = (
    <EmptyState
      icon="account-key"
      title="No permissions yet"
      message="Only managers can open this lock with the app."
      action={addAction}
    />
  );

  return (
    <Screen title="Permissions" subtitle={lock.name} action={<HeaderAction {...addAction} />}>
      <QueryState queries={[permissions, members]}>
        <RowList
          sections={[
            {
              key: 'permissions',
              title: 'Workers and visitors',
              data: sortByName(permissions.data ?? [], getMemberName),
              renderItem: renderPermission,
            },
            {
              key: 'managers',
              title: 'Managers',
              data: members.data?.filter(member => member.role === 'manager') ?? [],
              renderItem: renderManager,
            },
          ]}
          header={permissions.data?.length === 0 ? emptyState : null}
          onRefresh={() => Promise.all([permissions.refetch(), members.refetch()])}
        />
      </QueryState>
    </Screen>
  );
};

export default Permissions;
