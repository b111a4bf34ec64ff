import {useNavigation, useRoute} from '@react-navigation/native';
import {Banner} from '~components/common';
import {useSession} from '~context/SessionContext';
import {SECOND_MS} from '~domain/dates/durations';
import {useSyncStatus} from '~hooks/store/useSyncStatus';
import {CLIENT_FACING_ROUTES} from '~hooks/ui/useClientSigning';
import {useDelayedFlag} from '~hooks/ui/useDelayedFlag';
import {describeSyncStatus} from './describeSyncStatus';

/** A normal save finishes sooner, and must not shift the screen's content. */
const SLOW_SYNC_DELAY_MS = 6 * SECOND_MS;

const ROUTES_WITHOUT_REVIEW_LINK = ['RejectedChanges', ...CLIENT_FACING_ROUTES];

const AccountSyncBanner = () => {
  const navigation = useNavigation();
  const route = useRoute();
  const syncStatus = useSyncStatus();
  const {kind, text, ...bannerProps} = describeSyncStatus(
    ROUTES_WITHOUT_REVIEW_LINK.includes(route.name)
      ? {...syncStatus, rejectedOpCount: 0}
      : syncStatus,
  );
  const isSyncSlow = useDelayedFlag(kind === 'syncing', SLOW_SYNC_DELAY_MS);

  if (kind === 'synced' || (kind === 'syncing' && !isSyncSlow)) {
    return null;
  }
  if (kind !== 'rejected') {
    return <Banner {...bannerProps} text={text} />;
  }
  return (
    <Banner
      {...bannerProps}
      text={`${text} – tap to review`}
      onPress={() => navigation.navigate('RejectedChanges')}
    />
  );
};

const SyncBanner = () => (useSession().account ? <AccountSyncBanner /> : null);

export default SyncBanner;
