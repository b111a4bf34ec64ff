import {useNavigation} from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileUp from 'lucide-react-native/icons/file-up';
import {View} from 'react-native';
import {
  Button,
  Card,
  EmptyListPrompt,
  ErrorNotice,
  Screen,
  ScreenHeader,
  Stack,
  Text,
} from '~components/common';
import ExampleTable from '~components/csv/ExampleTable';

const FileStep = ({labels, pickFile}) => {
  const {goBack} = useNavigation();

  return (
    <Screen
      header={<ScreenHeader title={labels.title} onBack={goBack} />}
      footer={
        <>
          <ErrorNotice error={pickFile.error} />
          <Button
            icon={FileUp}
            label="Choose a CSV file"
            isPending={pickFile.isPending}
            onPress={pickFile.run}
          />
        </>
      }>
      <View>
        <EmptyListPrompt
          icon={FileSpreadsheet}
          title={labels.heading}
          message={`Choose a CSV export from ${labels.sources}. You’ll see every row before it’s added.`}
        />
      </View>
      <Card>
        <Stack gap="sm">
          <Text role="heading" variant="bodyStrong">
            Making your own spreadsheet?
          </Text>
          <ExampleTable rows={labels.exampleRows} />
          <Text variant="caption" color="textSecondary">
            {labels.columnHint}
          </Text>
        </Stack>
      </Card>
    </Screen>
  );
};

export default FileStep;
