import {Linking} from 'react-native';
import {showErrorToast} from '~utils/toast';

export const STORE_NAMES = {app_store: 'App Store', play_store: 'Google Play'};

const MANAGEMENT_URLS = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  play_store: 'https://play.google.com/store/account/subscriptions',
};

export function openStoreSubscriptions(store) {
  Linking.openURL(MANAGEMENT_URLS[store]).catch(showErrorToast);
}
