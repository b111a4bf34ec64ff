import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Settings from 'lucide-react-native/icons/settings';
import ChatScreen from '~screens/chat/ChatScreen';
import ScheduleScreen from '~screens/schedule/ScheduleScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';
import WorkOrdersScreen from '~screens/workOrders/WorkOrdersScreen';
import MainTabBar from './MainTabBar';
import {SCREEN_OPTIONS, Tab} from './navigators';

const TABS = [
  {name: 'Schedule', label: 'Schedule', icon: CalendarDays},
  {name: 'WorkOrders', label: 'Jobs', icon: ClipboardList},
];
const DRAWER_ITEMS = [{name: 'Settings', label: 'Settings', icon: Settings}];

const renderTabBar = props => (
  <MainTabBar {...props} tabs={TABS} drawerItems={DRAWER_ITEMS} />
);

const CrewTabs = () => (
  <Tab.Navigator
    screenOptions={SCREEN_OPTIONS}
    backBehavior="history"
    tabBar={renderTabBar}>
    <Tab.Screen name="Schedule" component={ScheduleScreen} />
    <Tab.Screen name="WorkOrders" component={WorkOrdersScreen} />
    <Tab.Screen name="Chat" component={ChatScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default CrewTabs;
