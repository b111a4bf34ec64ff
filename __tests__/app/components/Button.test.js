import {fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from '~components/common';

function pressAt(...timeStamps) {
  timeStamps.forEach(timeStamp =>
    fireEvent.press(screen.getByRole('button'), {timeStamp}),
  );
}

test('ignores the second press of a double tap', () => {
  const onPress = jest.fn();
  render(<Button label="Send" onPress={onPress} />);

  pressAt(1000, 1150, 2000);

  expect(onPress).toHaveBeenCalledTimes(2);
});

test('ignores presses while the promise of onPress is pending', () => {
  const onPress = jest.fn(() => new Promise(() => {}));
  render(<Button label="Send" onPress={onPress} />);

  pressAt(1000, 5000);

  expect(onPress).toHaveBeenCalledTimes(1);
});

test('is disabled by disabledReason, and shows it', () => {
  render(<Button label="Send" disabledReason="Needs connection" />);

  expect(screen.getByRole('button', {disabled: true})).toHaveTextContent(
    /Needs connection/,
  );
});
