import Settings from 'lucide-react-native/icons/settings';
import SettingsScreen from '~screens/settings/SettingsScreen';
import MainTabBar from './MainTabBar';
import {SCREEN_OPTIONS, Tab} from './navigators';

const TABS = [];
const DRAWER_ITEMS = [{name: 'Settings', label: 'Settings', icon: Settings}];

const renderTabBar = props => (
  <MainTabBar {...props} tabs={TABS} drawerItems={DRAWER_ITEMS} />
);

const CrewTabs = () => (
  <Tab.Navigator
    screenOptions={SCREEN_OPTIONS}
    backBehavior="history"
    tabBar={renderTabBar}>
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default CrewTabs;
