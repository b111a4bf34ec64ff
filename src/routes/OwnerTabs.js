import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import HomeScreen from '~screens/home/HomeScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';
import MainTabBar from './MainTabBar';
import {SCREEN_OPTIONS, Tab} from './navigators';

const OwnerTabBar = props => {
  const tabs = [{name: 'Home', label: 'Home', icon: House}];
  const drawerItems = [{name: 'Settings', label: 'Settings', icon: Settings}];
  return <MainTabBar {...props} tabs={tabs} drawerItems={drawerItems} />;
};

const renderTabBar = props => <OwnerTabBar {...props} />;

/** The drawer's screens are tab routes too, so that they keep the tab bar. */
const OwnerTabs = () => (
  <Tab.Navigator
    screenOptions={SCREEN_OPTIONS}
    backBehavior="history"
    tabBar={renderTabBar}>
    <Tab.Screen name="Home" component={HomeScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default OwnerTabs;
