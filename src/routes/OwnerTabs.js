import House from 'lucide-react-native/icons/house';
import HomeScreen from '~screens/home/HomeScreen';
import MainTabBar from './MainTabBar';
import {SCREEN_OPTIONS, Tab} from './navigators';

const OwnerTabBar = props => {
  const tabs = [{name: 'Home', label: 'Home', icon: House}];
  const drawerItems = [];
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
  </Tab.Navigator>
);

export default OwnerTabs;
