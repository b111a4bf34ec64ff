import {Screen, ScreenHeader} from '~components/common';
import ClientFeeCard from '~components/onlinePayments/ClientFeeCard';
import DisconnectButton from '~components/onlinePayments/DisconnectButton';
import ProcessorCard from '~components/onlinePayments/ProcessorCard';
import {useForegroundRefresh} from '~hooks/requests/useForegroundRefresh';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';

const OnlinePaymentsScreen = ({navigation}) => {
  const refreshStatus = useOperation('refreshProcessorStatus');
  const isConnected = Boolean(useBusiness().processorAccountId);
  // Onboarding runs in the browser, and ends with a return to this screen.
  useForegroundRefresh(refreshStatus, isConnected);

  return (
    <Screen
      header={
        <ScreenHeader title="Online payments" onBack={navigation.goBack} />
      }>
      <ProcessorCard />
      <ClientFeeCard />
      {isConnected && <DisconnectButton />}
    </Screen>
  );
};

export default OnlinePaymentsScreen;
