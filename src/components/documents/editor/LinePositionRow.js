import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import {IconButton, Row, Text} from '~components/common';

/** The tap alternative to dragging a line. */
const LinePositionRow = ({lineItems, lineItemId, onMove}) => {
  const index = lineItems.findIndex(({id}) => id === lineItemId);
  if (index === -1 || lineItems.length === 1) {
    return null;
  }
  return (
    <Row justify="space-between">
      <Text
        variant="bodyMedium"
        aria-live="polite">{`Line ${index + 1} of ${lineItems.length}`}</Text>
      <Row>
        <IconButton
          icon={ArrowUp}
          label="Move up"
          isDisabled={index === 0}
          onPress={() => onMove(index, index - 1)}
        />
        <IconButton
          icon={ArrowDown}
          label="Move down"
          isDisabled={index === lineItems.length - 1}
          onPress={() => onMove(index, index + 1)}
        />
      </Row>
    </Row>
  );
};

export default LinePositionRow;
