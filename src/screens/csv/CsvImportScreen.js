import {useState} from 'react';
import {IMPORT_LABELS} from '~components/csv/importLabels';
import {useImportPreview} from '~hooks/csv/useCsvImport';
import CompletedStep from './CompletedStep';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';

/** The route's `table` param is `clients` or `catalogItems`. */
const CsvImportScreen = ({route}) => {
  const {table} = route.params;
  const {pickFile, preview} = useImportPreview(table);
  const [isCompleted, setIsCompleted] = useState(false);
  const labels = IMPORT_LABELS[table];

  if (!preview) {
    return <FileStep labels={labels} pickFile={pickFile} />;
  }
  return isCompleted ? (
    <CompletedStep labels={labels} preview={preview} />
  ) : (
    <PreviewStep
      labels={labels}
      pickFile={pickFile}
      preview={preview}
      onCompleted={() => setIsCompleted(true)}
    />
  );
};

export default CsvImportScreen;
