import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Archive from 'lucide-react-native/icons/archive';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import FileText from 'lucide-react-native/icons/file-text';
import House from 'lucide-react-native/icons/house';
import Receipt from 'lucide-react-native/icons/receipt';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import {useReceivables} from '~hooks/reports/useReceivables';
import {useUninvoicedWorkOrderCount} from '~hooks/workOrders/useWorkOrders';
import ArchiveScreen from '~screens/archive/ArchiveScreen';
import CatalogScreen from '~screens/catalog/CatalogScreen';
import ChatScreen from '~screens/chat/ChatScreen';
import ClientsScreen from '~screens/clients/ClientsScreen';
import HomeScreen from '~screens/home/HomeScreen';
import InvoicesScreen from '~screens/invoices/InvoicesScreen';
import QuotesScreen from '~screens/quotes/QuotesScreen';
import ReportsScreen from '~screens/reports/ReportsScreen';
import ScheduleScreen from '~screens/schedule/ScheduleScreen';
import SettingsScreen from '~screens/settings/SettingsScreen';
import WorkOrdersScreen from '~screens/workOrders/WorkOrdersScreen';
import MainTabBar from './MainTabBar';
import {SCREEN_OPTIONS, Tab} from './navigators';

const OwnerTabBar = props => {
  const {overdueCount} = useReceivables();
  const uninvoicedCount = useUninvoicedWorkOrderCount();
  const tabs = [
    {name: 'Home', label: 'Home', icon: House},
    {name: 'Quotes', label: 'Quotes', icon: FileText},
    {name: 'Schedule', label: 'Schedule', icon: CalendarDays},
  ];
  const drawerItems = [
    {
      name: 'Invoices',
      label: 'Invoices',
      icon: Receipt,
      badge: overdueCount > 0 && {
        label: `${overdueCount} overdue`,
        tone: 'red',
      },
    },
    {
      name: 'WorkOrders',
      label: 'Work orders',
      icon: ClipboardList,
      badge: uninvoicedCount > 0 && {
        label: `${uninvoicedCount} to invoice`,
        tone: 'orange',
      },
    },
    {name: 'Clients', label: 'Clients', icon: Users},
    {name: 'Catalog', label: 'Price book', icon: BookOpen},
    {name: 'Reports', label: 'Reports', icon: ChartColumn},
    {name: 'Archive', label: 'Archive', icon: Archive},
    {name: 'Settings', label: 'Settings', icon: Settings},
  ];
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
    <Tab.Screen name="Quotes" component={QuotesScreen} />
    <Tab.Screen name="Schedule" component={ScheduleScreen} />
    <Tab.Screen name="Chat" component={ChatScreen} />
    <Tab.Screen name="Invoices" component={InvoicesScreen} />
    <Tab.Screen name="WorkOrders" component={WorkOrdersScreen} />
    <Tab.Screen name="Clients" component={ClientsScreen} />
    <Tab.Screen name="Catalog" component={CatalogScreen} />
    <Tab.Screen name="Reports" component={ReportsScreen} />
    <Tab.Screen name="Archive" component={ArchiveScreen} />
    <Tab.Screen name="Settings" component={SettingsScreen} />
  </Tab.Navigator>
);

export default OwnerTabs;
