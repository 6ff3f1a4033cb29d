import { useSelector } from 'react-redux';

import {
  useActiveMembers,
  useChangeMemberRole,
  useRemoveMember,
} from '../queries/memberQueries.js';
import { usePermissions } from '../queries/permissionQueries.js';
import { selectLocksHeldBy } from '../redux/selectors/lockSelectors.js';
import { selectUserId } from '../redux/selectors/sessionSelectors.js';
import { showSuccessBanner } from './banners.js';
import ActionCard from './components/ActionCard.js';
import CardStack from './components/CardStack.js';
import LockRow from './components/LockRow.js';
import MissingItem from './components/MissingItem.js';
import MutationStatus from './components/MutationStatus.js';
import Panel from './components/Panel.js';
import PermissionRow from './components/PermissionRow.js';
import QueryState from './components/QueryState.js';
import RoleField from './components/RoleField.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useCurrentTime } from './hooks/useCurrentTime.js';
import { useRefreshOnFocus } from './hooks/useRefreshOnFocus.js';
import { buildRemovalQuestion, buildRoleQuestion } from './text/memberText.js';
import { summarizeNames } from './text/phrases.js';

const Member = ({ navigation, route }) => {
  const { userId } = route.params;
  const now = useCurrentTime();
  const confirmAction = useConfirm();
  const refresh = useRefreshOnFocus();
  const members = useActiveMembers();
  const permissions = usePermissions({ userId });
  const changeMemberRole = useChangeMemberRole();
  const removeMember = useRemoveMember();
  const isSelf = useSelector(selectUserId) === userId;
  const locksById = useSelector(state => state.locks);
  const heldLocks = useSelector(state => selectLocksHeldBy(state, userId));
  const member = members.data?.find(candidate => candidate.userId === userId);
  if (!member) {
    return <MissingItem title="Team Member" />;
  }

  const handleRoleChange = role => {
    if (role !== member.role) {
      confirmAction(buildRoleQuestion(member, role), () =>
        changeMemberRole.submit({ userId, role }, () => showSuccessBanner('Role changed')),
      );
    }
  };

  const handleRemove = () =>
    confirmAction(buildRemovalQuestion(member, heldLocks), () =>
      removeMember.submit({ userId }, () => {
        showSuccessBanner(`${member.displayName} removed`);
        navigation.goBack();
      }),
    );

  const renderPermission = ({ item }) => {
    const lockNames = item.lockIds.map(lockId => locksById[lockId]?.name).filter(Boolean);
    return <PermissionRow permission={item} title={summarizeNames(lockNames)} now={now} />;
  };

  const renderHeldLock = ({ item }) => <LockRow lock={item} now={now} />;

  const header = (
    <CardStack>
      <Panel>
        <RoleField value={member.role} onChange={handleRoleChange} />
      </Panel>
    </CardStack>
  );

  const footer = (
    <CardStack>
      {member.role !== 'manager' && (
        <ActionCard
          label="Add permission"
          detail={permissions.data?.length === 0 ? "Can't open any lock with the app yet" : null}
          icon="key-plus"
          onPress={() => navigation.navigate('editPermission', { userId })}
        />
      )}
      <ActionCard
        label="See activity"
        icon="history"
        onPress={() => navigation.navigate('filteredEvents', { filters: { userId } })}
      />
      {!isSelf && (
        <ActionCard
          label="Remove from team"
          icon="account-remove"
          isDestructive
          isBusy={removeMember.isPending}
          onPress={handleRemove}
        />
      )}
    </CardStack>
  );

  return (
    <Screen title={member.displayName} subtitle={member.email}>
      <MutationStatus mutations={[changeMemberRole, removeMember]} />
      <QueryState queries={[permissions]}>
        <RowList
          sections={[
            { key: 'held', title: 'Responsible for', data: heldLocks, renderItem: renderHeldLock },
            {
              key: 'permissions',
              title: 'Permissions',
              data: permissions.data ?? [],
              renderItem: renderPermission,
            },
          ]}
          header={header}
          footer={footer}
          onRefresh={() => Promise.all([refresh(), permissions.refetch()])}
        />
      </QueryState>
    </Screen>
  );
};

export default Member;
