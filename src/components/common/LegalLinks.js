import {Linking} from 'react-native';
import {useAdapters} from '~context/AdaptersContext';
import {showErrorToast} from '~utils/toast';
import Button from './Button';
import Row from './Row';
import Text from './Text';

const LegalLink = ({label, url}) => (
  <Button
    role="link"
    variant="link"
    isCompact
    label={label}
    onPress={() => Linking.openURL(url).catch(showErrorToast)}
  />
);

const LegalLinks = () => {
  const {config} = useAdapters();
  return (
    <Row gap="lg" justify="center">
      <LegalLink label="Terms of use" url={config.termsUrl} />
      <Text aria-hidden color="textSecondary">
        ·
      </Text>
      <LegalLink label="Privacy policy" url={config.privacyUrl} />
    </Row>
  );
};

export default LegalLinks;
