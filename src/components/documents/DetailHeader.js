import {useNavigation} from '@react-navigation/native';
import Copy from 'lucide-react-native/icons/copy';
import User from 'lucide-react-native/icons/user';
import {useDuplicateDocument} from '~hooks/documents/useDuplicateDocument';
import {useRecord} from '~hooks/store/useRecords';
import {getDocumentTitle} from './describeDocument';
import DocumentHeader from './DocumentHeader';

/** Adds the actions of every issued document before the destructive `menuActions`. */
const DetailHeader = ({kind, document, menuActions}) => {
  const navigation = useNavigation();
  const client = useRecord('clients', document.clientId);
  const duplicateDocument = useDuplicateDocument(kind, document);
  const actions = menuActions.filter(Boolean);

  return (
    <DocumentHeader
      title={getDocumentTitle(kind, document)}
      subtitle={client?.name}
      menuActions={[
        ...actions.filter(action => !action.isDestructive),
        {
          label: 'View client',
          icon: User,
          onPress: () =>
            navigation.push('Client', {clientId: document.clientId}),
        },
        {label: 'Duplicate', icon: Copy, onPress: duplicateDocument},
        ...actions.filter(action => action.isDestructive),
      ]}
    />
  );
};

export default DetailHeader;
