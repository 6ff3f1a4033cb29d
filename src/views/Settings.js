import { useDispatch, useSelector } from 'react-redux';

import { setBiometricRequirement } from '../redux/actions/profileActions.js';
import { deleteAccount, signOut } from '../redux/actions/sessionActions.js';
import { selectLocksHeldBy } from '../redux/selectors/lockSelectors.js';
import { selectOrganizationName, selectUser } from '../redux/selectors/sessionSelectors.js';
import ActionCard from './components/ActionCard.js';
import ErrorNotice from './components/ErrorNotice.js';
import Panel from './components/Panel.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import SwitchField from './components/SwitchField.js';
import SyncCard from './components/SyncCard.js';
import { useConfirm } from './hooks/useConfirm.js';
import { useTask } from './hooks/useTask.js';
import { ROLE_LABELS } from './text/memberText.js';
import { formatCount, joinDetails, summarizeNames } from './text/phrases.js';

const DELETE_QUESTION = {
  title: 'Delete your account?',
  message:
    "This removes your sign-in, profile and email address, and can't be undone. Events and photos, with your name on them, are your organization's records and stay.",
  confirmLabel: 'Delete',
};

const buildSignOutQuestion = (waitingCount, heldLocks) => ({
  title: 'Sign out?',
  message: [
    waitingCount > 0 &&
      `You have ${formatCount(waitingCount, 'unsent event')}, which will wait on this phone until you sign in here again.`,
    heldLocks.length > 0 &&
      `You are still responsible for ${summarizeNames(heldLocks.map(lock => lock.name))}.`,
    "You'll need a signal to sign back in.",
  ]
    .filter(Boolean)
    .join(' '),
  confirmLabel: 'Sign out',
});

const Settings = ({ navigation }) => {
  const dispatch = useDispatch();
  const confirmAction = useConfirm();
  const user = useSelector(selectUser);
  const organizationName = useSelector(selectOrganizationName);
  const role = useSelector(state => state.snapshot.role);
  const waitingCount = useSelector(state => state.queue.waitingCount);
  const heldLocks = useSelector(state => selectLocksHeldBy(state, user.userId));
  const biometricChange = useTask(isRequired => dispatch(setBiometricRequirement(isRequired)));
  const signOutTask = useTask(() => dispatch(signOut()));
  const deletion = useTask(() => dispatch(deleteAccount()));

  return (
    <Screen title="Settings">
      <ErrorNotice error={signOutTask.error ?? deletion.error} isStrip />
      <ScrollContent>
        <ActionCard
          label={user.displayName}
          detail={user.email}
          icon="account-edit"
          onPress={() => navigation.navigate('editProfile')}
        />
        {organizationName && (
          <ActionCard
            label="Organization"
            detail={joinDetails([organizationName, ROLE_LABELS[role]])}
            icon="domain"
            onPress={() => navigation.navigate('organizations')}
          />
        )}
        <Panel>
          <SwitchField
            label="Confirm before unlocking"
            hint="Ask for my fingerprint, face or passcode."
            value={user.preferences.isBiometricRequired}
            onChange={biometricChange.run}
          />
          <ErrorNotice error={biometricChange.error} />
        </Panel>
        <ActionCard
          label="Notifications"
          icon="bell"
          onPress={() => navigation.navigate('editNotifications')}
        />
        <SyncCard />
        <ActionCard
          label="Sign out"
          icon="logout"
          isBusy={signOutTask.isRunning}
          onPress={() =>
            confirmAction(buildSignOutQuestion(waitingCount, heldLocks), signOutTask.run)
          }
        />
        <ActionCard
          label="Delete account"
          icon="delete"
          isDestructive
          isBusy={deletion.isRunning}
          onPress={() => confirmAction(DELETE_QUESTION, deletion.run)}
        />
      </ScrollContent>
    </Screen>
  );
};

export default Settings;
