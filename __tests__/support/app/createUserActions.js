import {fireEvent} from '@testing-library/react-native';

const PRESSABLE_ROLES =
  /button|checkbox|combobox|link|menuitem|radio|switch|tab$/;

/** Each action waits for its control. Of several matches it takes the topmost. */
export function createUserActions(queries) {
  async function press(name) {
    const controls = await queries.findAllByRole(PRESSABLE_ROLES, {
      name,
      disabled: false,
    });
    fireEvent.press(controls.at(-1));
  }

  return {
    press,

    async enterText(label, text) {
      const inputs = await queries.findAllByLabelText(label);
      fireEvent.changeText(inputs.at(-1), text);
    },

    /** `value` is `YYYY-MM-DD`, or `HH:mm` for a time field. */
    async pickDate(fieldName, value) {
      await press(fieldName);
      fireEvent(await queries.findByTestId('DatePicker'), 'confirm', value);
    },
  };
}
