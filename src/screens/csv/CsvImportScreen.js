import {IMPORT_LABELS} from '~components/csv/importLabels';
import {useImportPreview} from '~hooks/useCsvImport';
import FileStep from './FileStep';
import PreviewStep from './PreviewStep';

/** The route's `table` param is `clients` or `catalogItems`. */
const CsvImportScreen = ({route}) => {
  const {table} = route.params;
  const {pickFile, preview} = useImportPreview(table);
  const stepProps = {labels: IMPORT_LABELS[table], pickFile};

  return preview ? (
    <PreviewStep {...stepProps} preview={preview} />
  ) : (
    <FileStep {...stepProps} />
  );
};

export default CsvImportScreen;
