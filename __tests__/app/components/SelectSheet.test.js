import {fireEvent, render, screen} from '@testing-library/react-native';
import SelectSheet from '~components/form/SelectSheet';
import UiProviders from '~components/UiProviders';

const OPTIONS = [
  {value: 'ST', label: 'São Tomé and Príncipe'},
  ...Array.from({length: 8}, (_, value) => ({value, label: `Option ${value}`})),
];

afterEach(() => screen.unmount());

test('matches every search word, ignoring accents', () => {
  render(<SelectSheet title="Country" options={OPTIONS} />, {
    wrapper: UiProviders,
  });

  fireEvent.changeText(screen.getByLabelText('Search'), 'sao principe');

  expect(screen.getByRole('radio')).toHaveTextContent('São Tomé and Príncipe');
});
