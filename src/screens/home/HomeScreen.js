import ClipboardPlus from 'lucide-react-native/icons/clipboard-plus';
import FilePlus from 'lucide-react-native/icons/file-plus';
import Receipt from 'lucide-react-native/icons/receipt';
import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import ClientFormSheet from '~components/clients/ClientFormSheet';
import {ActionSheet, Columns, Screen} from '~components/common';
import AwaitingQuotesCard from '~components/home/AwaitingQuotesCard';
import AwaitingReplyMetric from '~components/home/AwaitingReplyMetric';
import {getGreeting} from '~components/home/getGreeting';
import QuickActions from '~components/home/QuickActions';
import ReceivableMetrics from '~components/home/ReceivableMetrics';
import TodaysJobsCard from '~components/home/TodaysJobsCard';
import TodaysJobsMetric from '~components/home/TodaysJobsMetric';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useCreateDocument} from '~hooks/documents/useCreateDocument';
import {useMember} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {useNow} from '~hooks/store/useTime';
import {useOpenWorkOrderForm} from '~hooks/workOrders/useOpenWorkOrder';

const HomeScreen = ({navigation}) => {
  const member = useMember();
  const business = useBusiness();
  const now = useNow();
  const createDocument = useCreateDocument();
  const openWorkOrderForm = useOpenWorkOrderForm();
  const requireSubscription = useSubscriptionGuard();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isAddingClient, setIsAddingClient] = useState(false);

  const quickActions = [
    {
      label: 'New quote',
      icon: FilePlus,
      onPress: () => createDocument('quote'),
    },
    {
      label: 'New invoice',
      icon: Receipt,
      onPress: () => createDocument('invoice'),
    },
    {label: 'New work order', icon: ClipboardPlus, onPress: openWorkOrderForm},
  ];
  const clientAction = {
    label: 'New client',
    icon: UserPlus,
    onPress: () => requireSubscription(() => setIsAddingClient(true)),
  };

  return (
    <Screen
      header={
        <TabScreenHeader
          {...getGreeting({member, business, now})}
          createAction={{label: 'Create', onPress: () => setIsMenuOpen(true)}}
        />
      }>
      <ReceivableMetrics />
      <Columns gap="md">
        <TodaysJobsMetric />
        <AwaitingReplyMetric />
      </Columns>
      <QuickActions actions={quickActions} />
      <TodaysJobsCard />
      <AwaitingQuotesCard />
      <ActionSheet
        title="Create"
        isVisible={isMenuOpen}
        actions={[...quickActions, clientAction]}
        onClose={() => setIsMenuOpen(false)}
      />
      {isAddingClient && (
        <ClientFormSheet
          onSaved={clientId => navigation.navigate('Client', {clientId})}
          onClosed={() => setIsAddingClient(false)}
        />
      )}
    </Screen>
  );
};

export default HomeScreen;
