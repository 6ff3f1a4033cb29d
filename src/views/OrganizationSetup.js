import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useAccount } from '../queries/accountQueries.js';
import { refreshRequested } from '../redux/reducers/syncReducer.js';
import {
  selectIsServerReachable,
  selectOrgId,
  selectUser,
} from '../redux/selectors/sessionSelectors.js';
import AppText from './components/AppText.js';
import Button from './components/Button.js';
import HeaderAction from './components/HeaderAction.js';
import InviteCard from './components/InviteCard.js';
import LoadingState from './components/LoadingState.js';
import OrganizationForm from './components/OrganizationForm.js';
import Panel from './components/Panel.js';
import QueryState from './components/QueryState.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import SyncCard from './components/SyncCard.js';

const OrganizationSetup = ({ navigation }) => {
  const dispatch = useDispatch();
  const account = useAccount();
  const user = useSelector(selectUser);
  const isServerReachable = useSelector(selectIsServerReachable);
  const hasSnapshot = useSelector(selectOrgId) !== null;
  const hasQueuedEvents = useSelector(({ queue }) => queue.waitingCount + queue.rejectedCount > 0);
  const { organizations = [], invites = [] } = account.data ?? {};
  const isAwaitingSnapshot = !hasSnapshot && organizations.length > 0;

  useEffect(() => {
    if (isAwaitingSnapshot) {
      dispatch(refreshRequested());
    }
  }, [dispatch, isAwaitingSnapshot]);

  const settingsAction = (
    <HeaderAction label="Settings" icon="cog" onPress={() => navigation.navigate('settings')} />
  );

  return (
    <Screen
      title={hasSnapshot ? 'Add Organization' : 'Welcome'}
      subtitle={user.displayName}
      action={hasSnapshot ? null : settingsAction}>
      <QueryState queries={[account]}>
        {isAwaitingSnapshot ? (
          <LoadingState
            message={
              isServerReachable ? 'Getting your locks…' : 'Waiting for a signal to get your locks…'
            }
          />
        ) : (
          <ScrollContent>
            {hasQueuedEvents && !hasSnapshot && <SyncCard />}
            {invites.map(invite => (
              <InviteCard key={invite.orgId} invite={invite} />
            ))}
            {invites.length === 0 && (
              <Panel>
                <AppText variant="title">Joining a crew?</AppText>
                <AppText variant="caption">Ask your manager to invite this address:</AppText>
                <AppText variant="label" selectable>
                  {user.email}
                </AppText>
                <Button
                  label="Check for an invite"
                  variant="outline"
                  isBusy={account.isFetching}
                  onPress={account.refetch}
                />
              </Panel>
            )}
            <OrganizationForm />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
};

export default OrganizationSetup;
