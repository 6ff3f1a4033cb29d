import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { colors } from '../../assets/colors.js';
import { selectIsManager } from '../../redux/selectors/sessionSelectors.js';
import { selectSites } from '../../redux/selectors/siteSelectors.js';
import AppText from '../components/AppText.js';
import Icon from '../components/Icon.js';
import Events from '../Events.js';
import Locks from '../Locks.js';
import Members from '../Members.js';
import Settings from '../Settings.js';
import Sites from '../Sites.js';

const Tabs = createBottomTabNavigator();

const TAB_BAR_HEIGHT = 60;

const createTab = (name, component, title, icon) => ({
  name,
  component,
  options: {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Icon name={icon} color={color} />,
    tabBarLabel: ({ color }) => (
      <AppText variant="tab" color={color} allowFontScaling={false}>
        {title}
      </AppText>
    ),
  },
});

const LOCKS_TAB = createTab('locks', Locks, 'Locks', 'lock');
const SITES_TAB = createTab('sites', Sites, 'Sites', 'map-marker');
const MEMBERS_TAB = createTab('members', Members, 'Team', 'account-hard-hat');
const EVENTS_TAB = createTab('events', Events, 'Activity', 'history');
const SETTINGS_TAB = createTab('settingsTab', Settings, 'Settings', 'cog');

const MANAGER_TABS = [LOCKS_TAB, SITES_TAB, MEMBERS_TAB, EVENTS_TAB, SETTINGS_TAB];
const WORKER_TABS = [LOCKS_TAB, EVENTS_TAB, SETTINGS_TAB];

const MainTabs = () => {
  const insets = useSafeAreaInsets();
  const isManager = useSelector(selectIsManager);
  const hasSites = useSelector(state => selectSites(state).length > 0);
  return (
    <Tabs.Navigator
      initialRouteName={isManager && !hasSites ? SITES_TAB.name : LOCKS_TAB.name}
      screenOptions={{
        headerShown: false,
        tabBarHideOnKeyboard: true,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}>
      {(isManager ? MANAGER_TABS : WORKER_TABS).map(tab => (
        <Tabs.Screen key={tab.name} {...tab} />
      ))}
    </Tabs.Navigator>
  );
};

export default MainTabs;
