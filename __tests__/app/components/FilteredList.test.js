import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import {render, screen} from '@testing-library/react-native';
import {FilteredList} from '~components/common';
import UiProviders from '~components/UiProviders';

afterEach(() => screen.unmount());

test('selects the all filter when the filter param is unknown', () => {
  render(
    <NavigationContext value={{}}>
      <NavigationRouteContext value={{params: {filter: 'unknown'}}}>
        <FilteredList
          filters={[{value: 'all', label: 'All', entries: [{id: 'a'}]}]}
          query=""
          renderItem={() => null}
        />
      </NavigationRouteContext>
    </NavigationContext>,
    {wrapper: UiProviders},
  );

  expect(screen.getByRole('radio', {name: 'All, 1'})).toBeChecked();
});
