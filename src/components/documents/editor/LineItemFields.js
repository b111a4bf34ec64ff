import {StyleSheet} from 'react-native';
import {Columns} from '~components/common';
import {
  AmountField,
  NumberField,
  SwitchField,
  TextField,
} from '~components/form';
import {useBusiness} from '~hooks/store/useBusiness';
import {SIZES} from '~theme';

const LineItemFields = ({
  control,
  isNew,
  isDiscount,
  hasQuantity,
  hasTax,
  suggestions,
  onSubmit,
}) => {
  const {currency, locale} = useBusiness();

  return (
    <>
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="The work or the part"
        multiline
        autoFocus={isNew && !isDiscount}
        style={styles.description}
      />
      {suggestions}
      <Columns>
        {hasQuantity && (
          <NumberField
            control={control}
            name="qty"
            label="Quantity"
            locale={locale}
          />
        )}
        <AmountField
          control={control}
          name="unitPrice"
          label={isDiscount ? 'Amount off' : 'Unit price'}
          currency={currency}
          locale={locale}
          autoFocus={isNew && isDiscount}
          onSubmitEditing={onSubmit}
        />
      </Columns>
      {hasTax && (
        <SwitchField
          control={control}
          name="taxable"
          label={isDiscount ? 'Take off before tax' : 'Taxable'}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  // Leaves room for the price above the keyboard.
  description: {minHeight: SIZES.input},
});

export default LineItemFields;
