import {Linking} from 'react-native';
import * as Localize from 'react-native-localize';

const DIRECTIONS_URL = 'https://www.google.com/maps/dir/?api=1&destination=';

export const device = {
  getRegionalSettings: () => ({
    locale: Localize.getLocales()[0].languageTag,
    country: Localize.getCountry(),
    currency: Localize.getCurrencies()[0],
    timeZone: Localize.getTimeZone(),
  }),
  openDirections: address =>
    Linking.openURL(DIRECTIONS_URL + encodeURIComponent(address)),
  // The browser's pickers need no permission, and the page has no splash screen.
  openSettings: async () => {},
  hideSplash: async () => {},
};
