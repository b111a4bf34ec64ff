import {useNavigation} from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Button, Icon, Row, Text} from '~components/common';
import {useIsOnline} from '~hooks/requests/useIsOnline';
import {ICON_SIZES} from '~theme';

/** The line below the user's own message. */
const DeliveryStatus = ({isQueued, hasFailed, time}) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();

  if (hasFailed) {
    return (
      <Button
        variant="link"
        icon={TriangleAlert}
        label="Photo not sent · Review"
        onPress={() => navigation.navigate('RejectedChanges')}
      />
    );
  }
  const queuedLabel = isOnline
    ? 'Sending…'
    : 'Queued · sends when you’re online';
  const color = isQueued ? 'link' : 'textSecondary';
  return (
    <Row gap="xs">
      <Icon
        icon={isQueued ? Clock : Check}
        size={ICON_SIZES.xxs}
        color={color}
      />
      <Text variant={isQueued ? 'smallMedium' : 'small'} color={color}>
        {isQueued ? queuedLabel : `Sent ${time}`}
      </Text>
    </Row>
  );
};

export default DeliveryStatus;
