import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {listJobReminders} from '~domain/notifications/jobReminders';
import {reportError} from '~errors/reportError';
import {selectRecords} from '~redux/selectors/records';
import {useBusiness} from './useBusiness';
import {useSigningStartedAt} from './useClientSigning';
import {useMember} from './useMember';
import {usePermissionPrompt} from './useNotificationPermission';
import {useNow} from './useTime';

/** Keeps the device's scheduled reminders equal to the member's upcoming jobs. */
export function useJobReminders() {
  const {notifier} = useAdapters();
  const promptForPermission = usePermissionPrompt();
  const workOrders = useSelector(state => selectRecords(state, 'workOrders'));
  const memberId = useMember().id;
  const business = useBusiness();
  const now = useNow();
  const signingStartedAt = useSigningStartedAt();

  // A string, so that the effect runs only when a reminder changes.
  const remindersJson = useMemo(
    () =>
      JSON.stringify(
        listJobReminders(workOrders, {
          memberId,
          business,
          now,
          signingStartedAt,
        }),
      ),
    [business, memberId, now, signingStartedAt, workOrders],
  );

  useEffect(() => {
    let isCurrent = true;
    async function scheduleReminders(reminders) {
      if (reminders.length > 0) {
        await promptForPermission();
      }
      // The jobs can change while the prompt is open.
      if (isCurrent) {
        await notifier.setReminders(reminders);
      }
    }
    scheduleReminders(JSON.parse(remindersJson)).catch(reportError);
    return () => {
      isCurrent = false;
    };
  }, [notifier, promptForPermission, remindersJson]);
}
