import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {extendSigningPeriod} from '~domain/notifications/workOrderReminders';
import {useGetNow} from '~hooks/store/useTime';

/** On these routes a client holds the phone, and must not see others' names or amounts. */
export const CLIENT_FACING_ROUTES = ['QuoteApproval', 'SignOff'];

export function isClientSigning(containerRef) {
  return CLIENT_FACING_ROUTES.includes(containerRef.getCurrentRoute()?.name);
}

/** Returns the latest `{start, end}` in which a client may hold the phone, or null. */
export function useSigningPeriod() {
  const getNow = useGetNow();
  const containerRef = useContext(NavigationContainerRefContext);
  const [period, setPeriod] = useState(null);

  useEffect(
    () =>
      containerRef.addListener('state', () => {
        if (isClientSigning(containerRef)) {
          const now = getNow();
          setPeriod(current => extendSigningPeriod(current, now));
        }
      }),
    [containerRef, getNow],
  );

  return period;
}
