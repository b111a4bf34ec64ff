import {Button, Card, Columns, Stack, Text} from '~components/common';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecord} from '~hooks/store/useRecords';
import {describeSyncOp} from './describeSyncOp';

const RejectedOpCard = ({rejectedOp, onRetry, onDiscard}) => {
  const record = useRecord(rejectedOp.table, rejectedOp.recordId);
  const business = useBusiness();
  const {title, lines} = describeSyncOp(rejectedOp, record, business);

  return (
    <Card>
      <Stack gap="sm">
        <Text variant="largeStrong">{title}</Text>
        <Text color="error">{getErrorMessage(rejectedOp.error)}</Text>
        {lines.length > 0 && (
          <Text color="textSecondary" selectable>
            {lines.join('\n')}
          </Text>
        )}
        <Columns>
          <Button
            label="Discard"
            variant="danger"
            isCompact
            onPress={onDiscard}
          />
          <Button label="Retry" isCompact onPress={onRetry} />
        </Columns>
      </Stack>
    </Card>
  );
};

export default RejectedOpCard;
