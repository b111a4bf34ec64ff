import Banknote from 'lucide-react-native/icons/banknote';
import BookOpen from 'lucide-react-native/icons/book-open';
import Receipt from 'lucide-react-native/icons/receipt';
import Users from 'lucide-react-native/icons/users';
import {
  ListRow,
  Screen,
  ScreenHeader,
  SectionCard,
  Text,
} from '~components/common';
import ExportRow from '~components/csv/ExportRow';
import {useImportAction} from '~components/csv/useImportAction';

const ImportExportScreen = ({navigation}) => {
  const clientImport = useImportAction('clients');
  const catalogImport = useImportAction('catalogItems');

  return (
    <Screen
      header={
        <ScreenHeader title="Import and export" onBack={navigation.goBack} />
      }>
      <SectionCard title="Import">
        <ListRow
          icon={Users}
          title="Import clients"
          subtitle="From another app or a spreadsheet"
          onPress={clientImport.onPress}
        />
        <ListRow
          icon={BookOpen}
          title="Import price book"
          subtitle="Your products and services"
          onPress={catalogImport.onPress}
        />
      </SectionCard>
      <SectionCard title="Export">
        <ExportRow
          table="clients"
          icon={Users}
          title="Clients"
          subtitle="Contact details and addresses"
        />
        <ExportRow
          table="catalogItems"
          icon={BookOpen}
          title="Price book"
          subtitle="Descriptions and prices"
        />
        <ExportRow
          table="invoices"
          icon={Receipt}
          title="Invoices"
          subtitle="Dates, totals and balances"
        />
        <ExportRow
          table="payments"
          icon={Banknote}
          title="Payments"
          subtitle="Every payment and refund"
        />
      </SectionCard>
      <Text variant="caption" color="textSecondary" align="center">
        Your data is yours. Exports work offline and without a plan.
      </Text>
    </Screen>
  );
};

export default ImportExportScreen;
