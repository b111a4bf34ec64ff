import {useLogoPrefetch} from '~hooks/media/useLogoPrefetch';
import {usePurchaseRecovery} from '~hooks/subscription/usePurchaseSync';
import ArchiveItemScreen from '~screens/archive/ArchiveItemScreen';
import ClientScreen from '~screens/clients/ClientScreen';
import CrewScreen from '~screens/crew/CrewScreen';
import CsvImportScreen from '~screens/csv/CsvImportScreen';
import ImportExportScreen from '~screens/csv/ImportExportScreen';
import DocumentPreviewScreen from '~screens/documents/DocumentPreviewScreen';
import InvoiceScreen from '~screens/invoices/InvoiceScreen';
import OnlinePaymentsScreen from '~screens/onlinePayments/OnlinePaymentsScreen';
import QuoteApprovalScreen from '~screens/quotes/QuoteApprovalScreen';
import QuoteScreen from '~screens/quotes/QuoteScreen';
import QuoteReportScreen from '~screens/reports/QuoteReportScreen';
import ReceivablesReportScreen from '~screens/reports/ReceivablesReportScreen';
import RevenueReportScreen from '~screens/reports/RevenueReportScreen';
import BillingSettingsScreen from '~screens/settings/BillingSettingsScreen';
import BusinessProfileScreen from '~screens/settings/BusinessProfileScreen';
import DocumentSettingsScreen from '~screens/settings/DocumentSettingsScreen';
import ReminderSettingsScreen from '~screens/settings/ReminderSettingsScreen';
import SubscriptionScreen from '~screens/subscription/SubscriptionScreen';
import WorkOrderFormScreen from '~screens/workOrders/WorkOrderFormScreen';
import {SCREEN_OPTIONS, Stack} from './navigators';
import OwnerTabs from './OwnerTabs';
import {SHARED_SCREENS} from './sharedScreens';

const OwnerNavigator = () => {
  useLogoPrefetch();
  usePurchaseRecovery();

  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={OwnerTabs} />
      <Stack.Screen name="Client" component={ClientScreen} />
      <Stack.Screen name="Quote" component={QuoteScreen} />
      <Stack.Screen
        name="QuoteApproval"
        component={QuoteApprovalScreen}
        // A stroke from the pad's left edge must not start the back gesture.
        options={{gestureEnabled: false}}
      />
      <Stack.Screen name="Invoice" component={InvoiceScreen} />
      <Stack.Screen name="DocumentPreview" component={DocumentPreviewScreen} />
      <Stack.Screen name="WorkOrderForm" component={WorkOrderFormScreen} />
      <Stack.Screen name="RevenueReport" component={RevenueReportScreen} />
      <Stack.Screen
        name="ReceivablesReport"
        component={ReceivablesReportScreen}
      />
      <Stack.Screen name="QuoteReport" component={QuoteReportScreen} />
      <Stack.Screen name="ArchiveItem" component={ArchiveItemScreen} />
      {SHARED_SCREENS}
      <Stack.Screen name="BillingSettings" component={BillingSettingsScreen} />
      <Stack.Screen name="BusinessProfile" component={BusinessProfileScreen} />
      <Stack.Screen name="Crew" component={CrewScreen} />
      <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      <Stack.Screen name="ImportExport" component={ImportExportScreen} />
      <Stack.Screen
        name="DocumentSettings"
        component={DocumentSettingsScreen}
      />
      <Stack.Screen
        name="ReminderSettings"
        component={ReminderSettingsScreen}
      />
      <Stack.Screen name="OnlinePayments" component={OnlinePaymentsScreen} />
      <Stack.Screen name="Subscription" component={SubscriptionScreen} />
    </Stack.Navigator>
  );
};

export default OwnerNavigator;
