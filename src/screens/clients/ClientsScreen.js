import SearchX from 'lucide-react-native/icons/search-x';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import ClientCard from '~components/clients/ClientCard';
import ClientFormSheet from '~components/clients/ClientFormSheet';
import {
  EmptyListPrompt,
  FilterChips,
  List,
  Screen,
  SearchInput,
} from '~components/common';
import {useImportAction} from '~components/csv/useImportAction';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {formatCount} from '~domain/text';
import {useClientBalances, useClients} from '~hooks/clients/useClients';
import {useClientSearch} from '~hooks/clients/useClientSearch';

const ClientsScreen = ({navigation}) => {
  const {activeClients, archivedClients} = useClients();
  const balances = useClientBalances();
  const importAction = useImportAction('clients');
  const requireSubscription = useSubscriptionGuard();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('active');
  const [isFormOpen, setIsFormOpen] = useState(false);
  const hasArchivedClients = archivedClients.length > 0;
  const hasClients = hasArchivedClients || activeClients.length > 0;
  const clients = useClientSearch(
    hasArchivedClients && filter === 'archived'
      ? archivedClients
      : activeClients,
    query,
  );

  const createAction = {
    label: 'Add a client',
    onPress: () => requireSubscription(() => setIsFormOpen(true)),
  };

  return (
    <Screen
      isScrollable={false}
      header={
        <TabScreenHeader
          title="Clients"
          subtitle={formatCount(activeClients.length, 'client')}
          createAction={createAction}
        />
      }>
      <List
        toolbar={
          (hasClients || query !== '') && (
            <>
              <SearchInput
                placeholder="Search name, phone or street"
                value={query}
                onChangeText={setQuery}
              />
              {hasArchivedClients && (
                <FilterChips
                  options={[
                    {
                      value: 'active',
                      label: 'Active',
                      count: activeClients.length,
                    },
                    {
                      value: 'archived',
                      label: 'Archived',
                      count: archivedClients.length,
                    },
                  ]}
                  value={filter}
                  onChange={setFilter}
                />
              )}
            </>
          )
        }
        data={clients}
        renderItem={({item: client}) => (
          <ClientCard
            client={client}
            balance={balances.get(client.id) ?? 0}
            onPress={() => navigation.navigate('Client', {clientId: client.id})}
          />
        )}
        ListEmptyComponent={
          query === '' ? (
            <EmptyListPrompt
              icon={Users}
              title={
                hasArchivedClients ? 'No active clients' : 'No clients yet'
              }
              message="Add the people you work for, then quote and invoice them in a few taps."
              action={createAction}
              secondaryAction={importAction}
            />
          ) : (
            <EmptyListPrompt
              icon={SearchX}
              title="No matching clients"
              message="Check the spelling or try fewer letters."
            />
          )
        }
      />
      {isFormOpen && <ClientFormSheet onClosed={() => setIsFormOpen(false)} />}
    </Screen>
  );
};

export default ClientsScreen;
