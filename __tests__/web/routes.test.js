import {readdirSync, readFileSync} from 'node:fs';
import {ROUTES} from '../../web/navigation/routes';

const ROUTE_SOURCE = readdirSync('src/routes')
  .map(fileName => readFileSync(`src/routes/${fileName}`, 'utf8'))
  .join('');

test.each([
  ['Stack', ROUTES],
  ['Tab', ROUTES.Tabs.screens],
])('has a URL for every %s.Screen in src/routes', (navigatorName, routes) => {
  const screenNames = ROUTE_SOURCE.match(
    new RegExp(`(?<=${navigatorName}\\.Screen\\s+name=")\\w+`, 'g'),
  );

  expect(screenNames.filter(name => !routes[name])).toEqual([]);
});
