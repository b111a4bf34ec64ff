import BadgeCheck from 'lucide-react-native/icons/badge-check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import {
  Badge,
  Button,
  ListRow,
  Screen,
  ScreenHeader,
  SectionCard,
  Text,
} from '~components/common';
import {describeSubscription} from '~components/subscription/describeSubscription';
import {
  openStoreSubscriptions,
  STORE_NAMES,
} from '~components/subscription/stores';
import SubscriptionNotice from '~components/subscription/SubscriptionNotice';
import {useBusiness} from '~hooks/store/useBusiness';
import {useSubscriptionRefresh} from '~hooks/subscription/usePurchaseSync';

const SubscriptionScreen = ({navigation}) => {
  const business = useBusiness();
  const {store, state} = business.subscription ?? {};
  const {label, tone, dateLabel, dateText} = describeSubscription(business);
  useSubscriptionRefresh();

  return (
    <Screen
      header={<ScreenHeader title="Subscription" onBack={navigation.goBack} />}>
      <SubscriptionNotice state={state} store={store} />
      <SectionCard>
        <ListRow
          icon={BadgeCheck}
          title="Crewslip plan"
          subtitle="Every tool, whole crew"
          trailing={<Badge label={label} tone={tone} />}
        />
        {dateText && <ListRow title={dateLabel} value={dateText} />}
        {store && <ListRow title="Billed by" value={STORE_NAMES[store]} />}
      </SectionCard>
      {!business.subscriptionActive && (
        <Button
          label="See the plan"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {store && (
        <Button
          variant="outline"
          icon={ExternalLink}
          label="Manage subscription"
          onPress={() => openStoreSubscriptions(store)}
        />
      )}
      <Text variant="caption" color="textSecondary" align="center">
        Without a plan you can still view everything and export your archive,
        and clients can still pay you.
      </Text>
    </Screen>
  );
};

export default SubscriptionScreen;
