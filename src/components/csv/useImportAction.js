import {useNavigation} from '@react-navigation/native';
import FileUp from 'lucide-react-native/icons/file-up';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';

/** Returns the Button props that open the CSV import for `table`. */
export function useImportAction(table) {
  const {navigate} = useNavigation();
  const requireSubscription = useSubscriptionGuard();
  return {
    icon: FileUp,
    label: 'Import a CSV file',
    onPress: () => requireSubscription(() => navigate('CsvImport', {table})),
  };
}
