import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import {TextInput} from 'react-native';
import {IconButton, Row} from '~components/common';
import {formatQuantity} from '~domain/money/format';
import {parseQuantity} from '~domain/money/parse';
import {useBusiness} from '~hooks/store/useBusiness';
import {createThemedStyles, RADII, SIZES, TYPOGRAPHY} from '~theme';

/** `value` is the typed text. A step to 0 or below calls `onRemove`. */
const QuantityStepper = ({itemName, value, onChange, onRemove}) => {
  const styles = useStyles();
  const business = useBusiness();

  const stepQuantity = increment => {
    const qty = (parseQuantity(value, business) ?? 0) + increment;
    if (qty > 0) {
      onChange(formatQuantity(qty, business));
    } else {
      onRemove();
    }
  };

  return (
    <Row gap="xxs" style={styles.stepper}>
      <IconButton
        icon={Minus}
        label={`Less: ${itemName}`}
        isRepeatable
        onPress={() => stepQuantity(-1)}
      />
      <TextInput
        aria-label={`Quantity: ${itemName}`}
        inputMode="decimal"
        selectTextOnFocus
        value={value}
        style={styles.input}
        onChangeText={onChange}
      />
      <IconButton
        icon={Plus}
        label={`More: ${itemName}`}
        isRepeatable
        onPress={() => stepQuantity(1)}
      />
    </Row>
  );
};

const useStyles = createThemedStyles(colors => ({
  stepper: {borderRadius: RADII.button, backgroundColor: colors.band},
  input: {
    ...TYPOGRAPHY.bodyStrong,
    width: SIZES.button,
    minHeight: SIZES.touchTarget,
    padding: 0,
    color: colors.text,
    textAlign: 'center',
  },
}));

export default QuantityStepper;
