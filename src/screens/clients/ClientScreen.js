import FileText from 'lucide-react-native/icons/file-text';
import Wallet from 'lucide-react-native/icons/wallet';
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import ClientContactCard from '~components/clients/ClientContactCard';
import ClientFormSheet from '~components/clients/ClientFormSheet';
import ClientMenu from '~components/clients/ClientMenu';
import ClientWorkOrdersCard from '~components/clients/ClientWorkOrdersCard';
import {
  Button,
  Columns,
  EmptyListPrompt,
  List,
  MetricCard,
  Screen,
  ScreenHeader,
  Stack,
} from '~components/common';
import DocumentCard from '~components/documents/DocumentCard';
import MissingRecordScreen from '~components/sync/MissingRecordScreen';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatMoney} from '~domain/money/format';
import {useClientBalances, useClientDocuments} from '~hooks/clients/useClients';
import {useCreateDocument} from '~hooks/documents/useCreateDocument';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {useClientWorkOrders} from '~hooks/workOrders/useWorkOrders';
import {SPACING} from '~theme';

const ClientScreen = ({navigation, route}) => {
  const {clientId} = route.params;
  const business = useBusiness();
  const client = useRecord('clients', clientId);
  const documents = useClientDocuments(clientId);
  const workOrders = useClientWorkOrders(clientId);
  const balance = useClientBalances().get(clientId) ?? 0;
  const createDocument = useCreateDocument();
  const requireSubscription = useSubscriptionGuard();
  const [isFormOpen, setIsFormOpen] = useState(false);

  if (!client) {
    return <MissingRecordScreen title="Client" />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={client.name}
          subtitle={client.archived ? 'Archived client' : 'Client'}
          actions={
            <ClientMenu
              client={client}
              hasDocuments={documents.length + workOrders.length > 0}
            />
          }
          onBack={navigation.goBack}
        />
      }
      footer={
        <Columns>
          <Button
            label="New quote"
            variant="outline"
            onPress={() => createDocument('quote', {clientId})}
          />
          <Button
            label="New invoice"
            onPress={() => createDocument('invoice', {clientId})}
          />
        </Columns>
      }>
      <List
        ListHeaderComponent={
          <Stack style={styles.summary}>
            <MetricCard
              label="Balance"
              icon={Wallet}
              value={formatMoney(balance, business)}
              caption={balance > 0 ? 'On unpaid invoices' : 'Nothing owed'}
            />
            <ClientContactCard
              client={client}
              onEdit={() => requireSubscription(() => setIsFormOpen(true))}
            />
            <ClientWorkOrdersCard clientId={clientId} workOrders={workOrders} />
          </Stack>
        }
        data={documents}
        renderItem={({item}) => (
          <DocumentCard kind={item.kind} document={item.document} />
        )}
        ListEmptyComponent={
          <EmptyListPrompt
            icon={FileText}
            title="No quotes or invoices yet"
            message="Start one with the buttons below."
          />
        }
      />
      {isFormOpen && (
        <ClientFormSheet
          client={client}
          onClosed={() => setIsFormOpen(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  summary: {marginBottom: SPACING.md},
});

export default ClientScreen;
