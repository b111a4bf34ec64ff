import {useNavigation} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ExportCard from '~components/archive/ExportCard';
import {ListRow, SectionCard, Stack, Text} from '~components/common';
import {useRecords} from '~hooks/store/useRecords';

const ExportOffer = () => {
  const {navigate} = useNavigation();
  const hasArchiveItems = useRecords('archiveItems').length > 0;
  return (
    <>
      <Stack gap="xxs">
        <Text role="heading" variant="largeStrong">
          Download your records first
        </Text>
        <Text color="textSecondary">
          You may need them for taxes. Save the files now, because download
          links stop working too.
        </Text>
      </Stack>
      {hasArchiveItems && <ExportCard />}
      <SectionCard>
        <ListRow
          icon={FileSpreadsheet}
          title="Export spreadsheets"
          onPress={() => navigate('ImportExport')}
        />
      </SectionCard>
    </>
  );
};

export default ExportOffer;
