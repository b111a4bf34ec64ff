import {View} from 'react-native';
import {LegalLinks, Text} from '~components/common';

const RenewalTerms = () => (
  <View>
    <Text variant="small" color="textSecondary" align="center">
      Renews automatically. Cancel any time in your app store.{'\n'}
      The card processor’s fees apply to online payments.
    </Text>
    <LegalLinks />
  </View>
);

export default RenewalTerms;
