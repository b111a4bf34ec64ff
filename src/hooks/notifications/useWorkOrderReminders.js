import {useEffect, useMemo} from 'react';
import {useSelector} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {listWorkOrderReminders} from '~domain/notifications/workOrderReminders';
import {reportError} from '~errors/reportError';
import {useMember} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {useNow} from '~hooks/store/useTime';
import {useSigningPeriod} from '~hooks/ui/useClientSigning';
import {selectRecords} from '~redux/selectors/records';
import {usePermissionPrompt} from './useNotificationPermission';

/** Keeps the device's scheduled reminders equal to the member's upcoming jobs. */
export function useWorkOrderReminders() {
  const {notifier} = useAdapters();
  const promptForPermission = usePermissionPrompt();
  const workOrders = useSelector(state => selectRecords(state, 'workOrders'));
  const memberId = useMember().id;
  const business = useBusiness();
  const now = useNow();
  const signingPeriod = useSigningPeriod();

  // A string, so that the effect runs only when a reminder changes.
  const remindersJson = useMemo(
    () =>
      JSON.stringify(
        listWorkOrderReminders(workOrders, {
          memberId,
          business,
          now,
          signingPeriod,
        }),
      ),
    [business, memberId, now, signingPeriod, workOrders],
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
