import {useNavigation} from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Trash from 'lucide-react-native/icons/trash';
import {MenuButton} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useConfirmedAction} from '~hooks/requests/useConfirmedAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import {showToast} from '~utils/toast';

const ClientMenu = ({client, hasDocuments}) => {
  const navigation = useNavigation();
  const offlineReason = useOfflineReason();
  const requireSubscription = useSubscriptionGuard();
  const deleteClient = useOperation('deleteClient', {afterReplay: true});
  const {updateRecord} = useRecordWriter();

  const toggleArchived = () => {
    updateRecord('clients', client.id, {archived: !client.archived});
    showToast(client.archived ? 'Client restored' : 'Client archived');
  };

  const deletion = useConfirmedAction({
    getPrompt: () => ({
      title: `Delete ${client.name}?`,
      message: 'Their contact details are removed for good.',
      confirmLabel: 'Delete',
      isDestructive: true,
    }),
    onConfirm: async () => {
      await deleteClient({clientId: client.id});
      showToast('Client deleted');
      navigation.goBack();
    },
  });

  return (
    <MenuButton
      title={client.name}
      isDisabled={deletion.isPending}
      actions={[
        {
          label: client.archived ? 'Restore client' : 'Archive client',
          description: client.archived
            ? 'Show them in your client list again'
            : 'Hide them from your list and keep their history',
          icon: client.archived ? ArchiveRestore : Archive,
          onPress: () => requireSubscription(toggleArchived),
        },
        {
          label: 'Delete client',
          icon: Trash,
          isDestructive: true,
          disabledReason: hasDocuments
            ? 'They have jobs, quotes or invoices. Archive them instead.'
            : offlineReason,
          onPress: () => requireSubscription(deletion.run),
        },
      ]}
    />
  );
};

export default ClientMenu;
