import {Linking, Platform} from 'react-native';
import BootSplash from 'react-native-bootsplash';
import {
  getCountry,
  getCurrencies,
  getLocales,
  getTimeZone,
} from 'react-native-localize';

const DIRECTIONS_URL = Platform.select({
  ios: 'https://maps.apple.com/?daddr=',
  android: 'geo:0,0?q=',
});

export const device = {
  getRegionalSettings: () => ({
    locale: getLocales()[0].languageTag,
    country: getCountry(),
    currency: getCurrencies()[0],
    timeZone: getTimeZone(),
  }),
  openSettings: () => Linking.openSettings(),
  openDirections: address =>
    Linking.openURL(`${DIRECTIONS_URL}${encodeURIComponent(address)}`),
  hideSplash: () => BootSplash.hide({fade: true}),
};
