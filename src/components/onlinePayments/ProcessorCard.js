import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {Linking} from 'react-native';
import {
  Badge,
  Button,
  Card,
  ErrorNotice,
  IconTile,
  Row,
  Stack,
  Text,
} from '~components/common';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useOfflineReason} from '~hooks/requests/useIsOnline';
import {useOperation} from '~hooks/requests/useOperation';
import {useBusiness} from '~hooks/store/useBusiness';
import {showErrorToast} from '~utils/toast';
import {PROCESSOR_STATUSES} from './processorStatuses';

const DASHBOARD_URL = 'https://dashboard.stripe.com';

const ProcessorCard = () => {
  const {processorStatus} = useBusiness();
  const offlineReason = useOfflineReason();
  const requireSubscription = useSubscriptionGuard();
  const connectProcessor = useOperation('connectProcessor');
  const {label, tone, title, message, setupLabel, hasDashboard} =
    PROCESSOR_STATUSES[processorStatus];

  const onboarding = useAsyncAction(
    async () => {
      const {url} = await connectProcessor();
      await Linking.openURL(url);
    },
    {onError: null},
  );

  return (
    <Card>
      <Stack gap="md">
        <Row justify="space-between">
          <IconTile icon={CreditCard} />
          <Badge label={label} tone={tone} />
        </Row>
        <Stack gap="xs">
          <Text role="heading" variant="largeStrong">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </Stack>
        {setupLabel && (
          <>
            <ErrorNotice error={onboarding.error} />
            <Button
              icon={ExternalLink}
              label={setupLabel}
              isPending={onboarding.isPending}
              disabledReason={offlineReason}
              onPress={() => requireSubscription(onboarding.run)}
            />
          </>
        )}
        {hasDashboard && (
          <Button
            variant="outline"
            icon={ExternalLink}
            label="Open Stripe"
            onPress={() => Linking.openURL(DASHBOARD_URL).catch(showErrorToast)}
          />
        )}
      </Stack>
    </Card>
  );
};

export default ProcessorCard;
