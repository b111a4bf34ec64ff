import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useForm} from 'react-hook-form';
import {AmountField} from '~components/form';

function renderAmountField() {
  let form;
  const AmountForm = () => {
    form = useForm({defaultValues: {amount: 500}});
    return (
      <AmountField
        control={form.control}
        name="amount"
        label="Amount"
        currency="USD"
        locale="en-US"
      />
    );
  };
  render(<AmountForm />);
  return {form, input: screen.getByLabelText('Amount')};
}

test.each([
  ['1,249.5', 124950],
  ['12.', 1200],
  ['', null],
  ['19..99', NaN],
])('keeps the text %j and holds %d', (text, expectedAmount) => {
  const {form, input} = renderAmountField();

  fireEvent.changeText(input, text);

  expect(form.getValues('amount')).toBe(expectedAmount);
  expect(input).toHaveDisplayValue(text);
});

test('replaces the typed text when the form sets a value', () => {
  const {form, input} = renderAmountField();
  fireEvent.changeText(input, '7');

  act(() => form.setValue('amount', 2050));

  expect(input).toHaveDisplayValue('20.50');
});
