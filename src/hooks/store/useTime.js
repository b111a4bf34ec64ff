import {useCallback, useEffect, useMemo, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'react-redux';
import {useAdapters} from '~context/AdaptersContext';
import {getLocalDate} from '~domain/dates/calendar';
import {MINUTE_MS} from '~domain/dates/durations';
import {selectServerTime} from '~redux/selectors/sync';
import {useBusiness} from './useBusiness';

/** Returns a function that reads the time, corrected by the clock offset. */
export function useGetNow() {
  const {clock} = useAdapters();
  const store = useStore();
  return useCallback(
    () => selectServerTime(store.getState(), clock),
    [clock, store],
  );
}

/** Returns the time, updated every minute and when the app state changes. */
export function useNow() {
  const getNow = useGetNow();
  const [now, setNow] = useState(getNow);

  useEffect(() => {
    const updateNow = () => setNow(getNow());
    const interval = setInterval(updateNow, MINUTE_MS);
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [getNow]);

  return now;
}

/** Returns today's date in the business's time zone. */
export function useToday() {
  const now = useNow();
  const {timeZone} = useBusiness();
  return useMemo(() => getLocalDate(now, timeZone), [now, timeZone]);
}
