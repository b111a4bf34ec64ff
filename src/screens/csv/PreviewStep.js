import {useNavigation} from '@react-navigation/native';
import {
  Button,
  ErrorNotice,
  Notice,
  ProgressBar,
  Screen,
  ScreenHeader,
  Text,
} from '~components/common';
import ImportRowList from '~components/csv/ImportRowList';
import {useDiscardGuard} from '~components/form';
import {formatCount} from '~domain/text';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useImportRun} from '~hooks/csv/useCsvImport';
import {useOfflineReason} from '~hooks/requests/useIsOnline';

const STOP_DIALOG = {
  title: 'Stop the import?',
  message:
    'What’s been added stays. Import the same file again to add the rest.',
  confirmLabel: 'Stop',
  cancelLabel: 'Keep importing',
};

const PreviewStep = ({labels, pickFile, preview, onCompleted}) => {
  const {goBack} = useNavigation();
  const offlineReason = useOfflineReason();
  const totalCount = preview.newRows.length;
  const totalText = formatCount(totalCount, labels.noun);
  const {run, isPending, error, importedCount} = useImportRun(
    preview,
    onCompleted,
  );
  useDiscardGuard(isPending, STOP_DIALOG);
  const progressText = `${importedCount.toLocaleString('en-US')} of ${totalText} imported`;

  const progress = (
    <>
      <Text variant="bodyStrong">{progressText}</Text>
      <ProgressBar
        label="Import progress"
        progress={importedCount / totalCount}
      />
      <Text variant="caption" color="textSecondary">
        Keep Crewslip open until this finishes.
      </Text>
    </>
  );

  const actions = (
    <>
      <ErrorNotice error={pickFile.error} />
      {error && (
        <Notice
          tone="red"
          title={getErrorMessage(error)}
          message={`${progressText}. Continuing adds nothing twice.`}
        />
      )}
      {totalCount > 0 ? (
        <Button
          label={error ? 'Continue import' : `Import ${totalText}`}
          disabledReason={offlineReason}
          onPress={run}
        />
      ) : (
        <Notice message="This file has nothing new to import." />
      )}
      <Button
        variant="link"
        label="Choose another file"
        onPress={pickFile.run}
      />
    </>
  );

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={labels.title}
          subtitle={preview.fileName}
          onBack={goBack}
        />
      }
      footer={isPending ? progress : actions}>
      <ImportRowList preview={preview} labels={labels} />
    </Screen>
  );
};

export default PreviewStep;
