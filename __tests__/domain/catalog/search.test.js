import {
  createCatalogIndex,
  findCatalogItem,
  searchCatalog,
} from '~domain/catalog/search';

const catalogIndex = createCatalogIndex(
  ['Water heater, 50 gal', 'heater flush', 'Débouchage', 'Attic heater'].map(
    description => ({description}),
  ),
);

test.each([
  ['', ['Attic heater', 'Débouchage', 'heater flush', 'Water heater, 50 gal']],
  ['HEAT', ['heater flush', 'Attic heater', 'Water heater, 50 gal']],
  ['50 water', ['Water heater, 50 gal']],
  ['debou', ['Débouchage']],
  ['valve', []],
])(
  'searchCatalog orders the matches of "%s"',
  (query, expectedDescriptions) => {
    expect(
      searchCatalog(catalogIndex, query).map(item => item.description),
    ).toEqual(expectedDescriptions);
  },
);

test('findCatalogItem ignores case and whitespace', () => {
  expect(findCatalogItem(catalogIndex, ' Heater  Flush')).toEqual({
    description: 'heater flush',
  });
});
