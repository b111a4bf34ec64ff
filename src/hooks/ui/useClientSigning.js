import {NavigationContainerRefContext} from '@react-navigation/native';
import {useContext, useEffect, useState} from 'react';
import {useGetNow} from '~hooks/store/useTime';

/** On these routes a client holds the phone, and must not see others' names or amounts. */
export const CLIENT_FACING_ROUTES = ['QuoteApproval', 'SignOff'];

export function isClientSigning(containerRef) {
  return CLIENT_FACING_ROUTES.includes(containerRef.getCurrentRoute()?.name);
}

/** Returns the time at which a client-facing route last opened, or null. */
export function useSigningStartedAt() {
  const getNow = useGetNow();
  const containerRef = useContext(NavigationContainerRefContext);
  const [startedAt, setStartedAt] = useState(null);

  useEffect(
    () =>
      containerRef.addListener('state', () => {
        if (isClientSigning(containerRef)) {
          setStartedAt(getNow());
        }
      }),
    [containerRef, getNow],
  );

  return startedAt;
}
