import {getStateFromPath} from '@react-navigation/native';
import {joinDetails} from '~domain/text';
import {displayName} from '../../app.json';
import {ROUTES} from './routes';

// A later step depends on the input or the checks of the first, so a reload returns there.
const LATER_STEP_PATTERN = /(\/sign-in|\/setup|\/quotes\/[\w-]+)\/.*/;

function mapValues(object, convertValue) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value)]),
  );
}

function convertToPathConfig({path, params = {}, screens}) {
  return {
    path,
    parse: mapValues(params, type => type.parse),
    stringify: mapValues(params, type => type.stringify),
    screens: screens && mapValues(screens, convertToPathConfig),
  };
}

function formatTitle(options, route) {
  const {title} = ROUTES[route?.name] ?? ROUTES.Tabs.screens[route?.name] ?? {};
  return joinDetails(title, displayName);
}

/** Props of NavigationContainer that give each screen a URL and a title. */
export const navigation = {
  documentTitle: {formatter: formatTitle},
  linking: {
    config: {
      // Keeps the tabs under a reloaded screen, as the target of its Back button.
      initialRouteName: 'Tabs',
      screens: mapValues(ROUTES, convertToPathConfig),
    },
    getStateFromPath: (path, config) =>
      getStateFromPath(path.replace(LATER_STEP_PATTERN, '$1'), config),
  },
};
