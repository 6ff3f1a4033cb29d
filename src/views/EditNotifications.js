import { useDispatch, useSelector } from 'react-redux';

import { updateProfile } from '../redux/actions/profileActions.js';
import { selectIsManager, selectUser } from '../redux/selectors/sessionSelectors.js';
import ActionCard from './components/ActionCard.js';
import AppText from './components/AppText.js';
import ErrorNotice from './components/ErrorNotice.js';
import Panel from './components/Panel.js';
import Screen from './components/Screen.js';
import ScrollContent from './components/ScrollContent.js';
import SwitchField from './components/SwitchField.js';
import { useServices } from './hooks/useServices.js';
import { useTask } from './hooks/useTask.js';

const MEMBER_TOPICS = {
  transfers: { label: 'Transfers', hint: 'Requests to take over a lock, and their outcome.' },
  overrides: { label: 'Overrides', hint: 'When a manager takes over or reassigns a lock.' },
  leftOpen: { label: 'Locks left open', hint: "At a site's closing time." },
};

const MANAGER_TOPICS = {
  ...MEMBER_TOPICS,
  lockHealth: { label: 'Low batteries', hint: 'Once for each lock that runs low.' },
  security: {
    label: 'Security',
    hint: 'Flagged unlocks, keypad lockouts and removed people with a lock open.',
  },
};

const EditNotifications = () => {
  const dispatch = useDispatch();
  const { systemPermissions } = useServices();
  const { notifications } = useSelector(selectUser).preferences;
  const topics = useSelector(selectIsManager) ? MANAGER_TOPICS : MEMBER_TOPICS;
  const change = useTask(changes =>
    dispatch(updateProfile({ preferences: { notifications: changes } })),
  );

  return (
    <Screen title="Notifications">
      <ErrorNotice error={change.error} isStrip />
      <ScrollContent>
        {Object.entries(topics).map(([topic, text]) => (
          <Panel key={topic}>
            <SwitchField
              {...text}
              value={notifications[topic]}
              onChange={isEnabled => change.run({ [topic]: isEnabled })}
            />
          </Panel>
        ))}
        <ActionCard
          label="Phone settings"
          detail="Allow notifications and choose their sound"
          icon="open-in-new"
          onPress={systemPermissions.openAppSettings}
        />
        <AppText variant="caption" isCentered>
          Your own closing-time reminders arrive even when Yardkey is closed. Everything else
          arrives while it is open.
        </AppText>
      </ScrollContent>
    </Screen>
  );
};

export default EditNotifications;
