import {useNavigation} from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {
  Button,
  EmptyListPrompt,
  Screen,
  ScreenHeader,
} from '~components/common';
import {formatCount} from '~domain/text';

function describeOmittedRows({duplicateRows, skippedRows}) {
  const countTexts = [
    duplicateRows.length > 0 && formatCount(duplicateRows.length, 'duplicate'),
    skippedRows.length > 0 && formatCount(skippedRows.length, 'skipped row'),
  ].filter(Boolean);
  return countTexts.length > 0
    ? `Left out: ${countTexts.join(' and ')}.`
    : 'Every row in the file was added.';
}

const CompletedStep = ({labels, preview}) => {
  const {goBack} = useNavigation();

  return (
    <Screen
      header={
        <ScreenHeader
          title={labels.title}
          subtitle={preview.fileName}
          onBack={goBack}
        />
      }
      footer={<Button label="Done" onPress={goBack} />}>
      <EmptyListPrompt
        icon={CircleCheck}
        tone="green"
        title={`${formatCount(preview.newRows.length, labels.noun)} imported`}
        message={describeOmittedRows(preview)}
      />
    </Screen>
  );
};

export default CompletedStep;
