import CloudOff from 'lucide-react-native/icons/cloud-off';
import {StyleSheet} from 'react-native';
import {joinDetails} from '~domain/text';
import {ICON_SIZES} from '~theme';
import Icon from './Icon';
import Row from './Row';
import Text from './Text';

const UnsyncedMarker = ({number, color = 'textSecondary'}) => (
  <Row gap="xs" style={styles.marker}>
    <Icon icon={CloudOff} size={ICON_SIZES.xs} color={color} />
    <Text variant="caption" color={color}>
      {joinDetails(number, 'Not synced yet')}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  marker: {flexShrink: 1},
});

export default UnsyncedMarker;
