import UserPlus from 'lucide-react-native/icons/user-plus';
import {useState} from 'react';
import {
  Divider,
  List,
  ListRow,
  RadioRow,
  SearchInput,
} from '~components/common';
import {useClients} from '~hooks/clients/useClients';
import {useClientSearch} from '~hooks/clients/useClientSearch';

/** `onAdd` receives the search text, as the new client's name. */
const ClientOptionList = ({selectedId, onSelect, onAdd}) => {
  const [query, setQuery] = useState('');
  const clients = useClientSearch(useClients().activeClients, query);
  const name = query.trim();

  return (
    <List
      toolbar={
        <>
          <SearchInput
            placeholder="Search clients"
            value={query}
            onChangeText={setQuery}
          />
          <ListRow
            icon={UserPlus}
            title={name ? `New client “${name}”` : 'New client'}
            titleColor="link"
            onPress={() => onAdd(name)}
          />
        </>
      }
      data={clients}
      renderItem={({item: client}) => (
        <RadioRow
          title={client.name}
          subtitle={client.address}
          isSelected={client.id === selectedId}
          onPress={() => onSelect(client.id)}
        />
      )}
      ItemSeparatorComponent={Divider}
    />
  );
};

export default ClientOptionList;
