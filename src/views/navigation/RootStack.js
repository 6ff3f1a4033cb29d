import { createStackNavigator } from '@react-navigation/stack';
import { useSelector } from 'react-redux';

import {
  selectIsManager,
  selectOrgId,
  selectUserId,
} from '../../redux/selectors/sessionSelectors.js';
import AddCode from '../AddCode.js';
import AddInvites from '../AddInvites.js';
import AddLock from '../AddLock.js';
import AddTransfer from '../AddTransfer.js';
import Codes from '../Codes.js';
import EditHolder from '../EditHolder.js';
import EditLock from '../EditLock.js';
import EditNotifications from '../EditNotifications.js';
import EditPermission from '../EditPermission.js';
import EditProfile from '../EditProfile.js';
import EditSite from '../EditSite.js';
import Event from '../Event.js';
import Events from '../Events.js';
import HolderPeriods from '../HolderPeriods.js';
import Invite from '../Invite.js';
import Lock from '../Lock.js';
import Member from '../Member.js';
import Organizations from '../Organizations.js';
import OrganizationSetup from '../OrganizationSetup.js';
import Permissions from '../Permissions.js';
import Settings from '../Settings.js';
import SignIn from '../SignIn.js';
import Site from '../Site.js';
import SyncQueue from '../SyncQueue.js';
import MainTabs from './MainTabs.js';
import { withLock } from './withLock.js';

const Stack = createStackNavigator();

const SIGNED_OUT_SCREENS = { signIn: SignIn };

const SETUP_SCREENS = {
  organizationSetup: OrganizationSetup,
  settings: Settings,
  editProfile: EditProfile,
  editNotifications: EditNotifications,
  syncQueue: SyncQueue,
};

const MEMBER_SCREENS = {
  tabs: MainTabs,
  ...SETUP_SCREENS,
  organizations: Organizations,
  lock: withLock(Lock),
  addTransfer: withLock(AddTransfer),
  event: Event,
};

const MANAGER_SCREENS = {
  ...MEMBER_SCREENS,
  site: Site,
  editSite: EditSite,
  addLock: AddLock,
  editLock: withLock(EditLock, { isSiteOptional: true }),
  editHolder: withLock(EditHolder),
  holderPeriods: withLock(HolderPeriods),
  filteredEvents: Events,
  permissions: withLock(Permissions),
  editPermission: EditPermission,
  codes: withLock(Codes),
  addCode: withLock(AddCode),
  member: Member,
  invite: Invite,
  addInvites: AddInvites,
};

const selectScreens = state => {
  if (!selectUserId(state)) {
    return SIGNED_OUT_SCREENS;
  }
  if (!selectOrgId(state)) {
    return SETUP_SCREENS;
  }
  return selectIsManager(state) ? MANAGER_SCREENS : MEMBER_SCREENS;
};

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

const RootStack = () => {
  const screens = useSelector(selectScreens);
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      {Object.entries(screens).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
};

export default RootStack;
