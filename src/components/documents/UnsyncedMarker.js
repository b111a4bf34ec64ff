import CloudOff from 'lucide-react-native/icons/cloud-off';
import {StyleSheet} from 'react-native';
import {Icon, Row, Text} from '~components/common';
import {joinDetails} from '~domain/text';

const UnsyncedMarker = ({number, color = 'textSecondary'}) => (
  <Row gap="xs" style={styles.marker}>
    <Icon icon={CloudOff} size={14} color={color} />
    <Text variant="caption" color={color}>
      {joinDetails(number, 'Not synced yet')}
    </Text>
  </Row>
);

const styles = StyleSheet.create({
  marker: {flexShrink: 1},
});

export default UnsyncedMarker;
