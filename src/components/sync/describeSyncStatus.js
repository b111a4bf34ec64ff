import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {formatCount} from '~domain/text';

/** Returns `{kind, icon, text, tone}` for the most urgent part of the status. */
export function describeSyncStatus({
  isOnline,
  isSubscriptionInactive,
  pendingOpCount,
  rejectedOpCount,
  hasStorageError,
}) {
  const pendingChanges = formatCount(pendingOpCount, 'change');

  if (hasStorageError) {
    const text = 'Can’t save on this phone. Free up some space.';
    return {kind: 'storageError', icon: TriangleAlert, text, tone: 'red'};
  }
  if (rejectedOpCount > 0) {
    const text = `${formatCount(rejectedOpCount, 'change')} not saved`;
    return {kind: 'rejected', icon: TriangleAlert, text, tone: 'red'};
  }
  if (!isOnline) {
    const text =
      pendingOpCount > 0
        ? `Offline – ${pendingChanges} will sync`
        : 'Offline – you can keep working';
    return {kind: 'offline', icon: CloudOff, text, tone: 'orange'};
  }
  if (pendingOpCount === 0) {
    return {kind: 'synced', icon: CloudCheck, text: 'All changes synced'};
  }
  if (isSubscriptionInactive) {
    const text = `${pendingChanges} will sync when the plan is renewed`;
    return {kind: 'paused', icon: CloudOff, text, tone: 'orange'};
  }
  return {
    kind: 'syncing',
    icon: CloudUpload,
    text: `Syncing ${pendingChanges}…`,
    tone: 'blue',
  };
}
