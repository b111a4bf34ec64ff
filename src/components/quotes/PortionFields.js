import {StyleSheet} from 'react-native';
import {Chip, Row, SegmentedControl} from '~components/common';
import {AmountField, NumberField} from '~components/form';
import {useBusiness} from '~hooks/store/useBusiness';

const UNIT_OPTIONS = [
  {value: 'percent', label: 'Percentage'},
  {value: 'amount', label: 'Fixed amount'},
];
const SUGGESTED_PERCENTAGES = [10, 20, 25, 30, 50];

/** `portion` is the current value of `form`, whose schema is `portionSchema`. */
const PortionFields = ({form: {control, reset, setValue}, portion}) => {
  const {currency, locale} = useBusiness();
  const fieldProps = {control, name: 'value', locale};

  return (
    <>
      <SegmentedControl
        options={UNIT_OPTIONS}
        value={portion.unit}
        onChange={unit => unit !== portion.unit && reset({unit, value: null})}
      />
      {portion.unit === 'amount' ? (
        <AmountField
          {...fieldProps}
          label="Amount, including any tax"
          currency={currency}
          autoFocus
        />
      ) : (
        <>
          <NumberField
            {...fieldProps}
            label="Percentage of the quote"
            suffix="%"
          />
          <Row role="radiogroup" style={styles.chips}>
            {SUGGESTED_PERCENTAGES.map(percentage => (
              <Chip
                key={percentage}
                label={`${percentage}%`}
                isSelected={portion.value === percentage}
                onPress={() =>
                  setValue('value', percentage, {shouldValidate: true})
                }
              />
            ))}
          </Row>
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chips: {flexWrap: 'wrap'},
});

export default PortionFields;
