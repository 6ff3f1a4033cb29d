import { useDispatch, useSelector } from 'react-redux';

import { colors } from '../assets/colors.js';
import { useAccount, useLeaveOrganization } from '../queries/accountQueries.js';
import { refreshSnapshot } from '../redux/actions/snapshotActions.js';
import { selectOrganizationName, selectOrgId } from '../redux/selectors/sessionSelectors.js';
import ActionCard from './components/ActionCard.js';
import CardStack from './components/CardStack.js';
import ErrorNotice from './components/ErrorNotice.js';
import Icon from './components/Icon.js';
import ListRow from './components/ListRow.js';
import LoadingState from './components/LoadingState.js';
import MutationStatus from './components/MutationStatus.js';
import QueryState from './components/QueryState.js';
import RowList from './components/RowList.js';
import Screen from './components/Screen.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useTask } from './hooks/useTask.js';
import { ROLE_LABELS } from './text/memberText.js';
import { formatCount } from './text/phrases.js';

const Organizations = ({ navigation }) => {
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const account = useAccount();
  const leaveOrganization = useLeaveOrganization();
  const currentOrgId = useSelector(selectOrgId);
  const organizationName = useSelector(selectOrganizationName);
  const switching = useTask(orgId => dispatch(refreshSnapshot(orgId)));
  const { organizations = [], invites = [] } = account.data ?? {};

  const handleLeave = () =>
    confirmAction(
      {
        title: `Leave ${organizationName}?`,
        message:
          "Your permissions and codes there are revoked. You'll need a new invite to come back.",
        confirmLabel: 'Leave',
      },
      () => leaveOrganization.submit({}),
    );

  const renderOrganization = ({ item }) => (
    <ListRow
      role="radio"
      aria-checked={item.id === currentOrgId}
      icon="domain"
      tone={item.id === currentOrgId ? 'accent' : 'neutral'}
      title={item.name}
      subtitle={ROLE_LABELS[item.role]}
      onPress={() => switching.run(item.id)}>
      {item.id === currentOrgId && <Icon name="check" color={colors.primary} />}
    </ListRow>
  );

  const footer = (
    <CardStack>
      <ActionCard
        label="Join or create another"
        detail={invites.length > 0 ? `${formatCount(invites.length, 'invite')} waiting` : null}
        icon="domain-plus"
        onPress={() => navigation.navigate('organizationSetup')}
      />
      <ActionCard
        label={`Leave ${organizationName}`}
        icon="exit-run"
        isDestructive
        isBusy={leaveOrganization.isPending}
        onPress={handleLeave}
      />
    </CardStack>
  );

  return (
    <Screen title="Organizations">
      <MutationStatus mutations={[leaveOrganization]} />
      <ErrorNotice error={switching.error} isStrip />
      {switching.isRunning ? (
        <LoadingState message="Switching…" />
      ) : (
        <QueryState queries={[account]}>
          <RowList
            sections={[{ key: 'organizations', data: organizations }]}
            renderItem={renderOrganization}
            footer={footer}
            onRefresh={account.refetch}
          />
        </QueryState>
      )}
    </Screen>
  );
};

export default Organizations;
