import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {useState} from 'react';
import {Modal} from 'react-native';
import {ActionSheet, BottomSheet, useConfirm} from '~components/common';
import UiProviders from '~components/UiProviders';
import {showToast} from '~utils/toast';

const PROMPT = {
  title: 'Delete?',
  message: 'This is final.',
  confirmLabel: 'Delete',
};

const pressButton = name => fireEvent.press(screen.getByRole('button', {name}));

/** Renders an open sheet and returns the `confirm` function of its parent. */
function renderSheet(Sheet, props) {
  let confirm;
  const Parent = () => {
    confirm = useConfirm();
    const [isVisible, setIsVisible] = useState(true);
    return (
      <Sheet
        title="Invoice"
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        {...props}
      />
    );
  };
  render(<Parent />, {wrapper: UiProviders});
  return options => {
    let answer;
    act(() => {
      answer = confirm(options);
    });
    return answer;
  };
}

afterEach(() => screen.unmount());

test.each([
  ['Delete', true],
  ['Cancel', false],
])(
  'resolves confirm after a press on %s to %s',
  async (label, expectedAnswer) => {
    const answer = renderSheet(BottomSheet, {isVisible: false})(PROMPT);

    pressButton(label);

    expect(await answer).toBe(expectedAnswer);
  },
);

test('nests the dialog in the modal of an open sheet', () => {
  renderSheet(BottomSheet)(PROMPT);

  expect(
    within(screen.getByLabelText('Invoice dialog')).getByText('Delete?'),
  ).toBeOnTheScreen();
});

test('shows concurrent confirm requests one at a time', async () => {
  const confirm = renderSheet(BottomSheet);
  const answers = [confirm(PROMPT), confirm({...PROMPT, confirmLabel: 'Void'})];

  pressButton('Cancel');
  pressButton('Void');

  expect(await Promise.all(answers)).toEqual([false, true]);
});

test('runs the selected action after the sheet has closed', () => {
  const onPress = jest.fn(() => screen.queryByText('Invoice'));
  renderSheet(ActionSheet, {actions: [{label: 'Take photo', onPress}]});

  pressButton('Take photo');

  expect(onPress).toHaveReturnedWith(null);
});

test('ignores a close request while the sheet is closing', () => {
  const onClose = jest.fn();
  renderSheet(BottomSheet, {isVisible: false, onClose});

  screen.UNSAFE_getByType(Modal).props.onRequestClose();

  expect(onClose).not.toHaveBeenCalled();
});

test('keeps a toast visible after its sheet has closed', async () => {
  renderSheet(BottomSheet);

  act(() => showToast('Payment recorded'));
  pressButton('Close');

  expect(await screen.findByText('Payment recorded')).toBeOnTheScreen();
});
