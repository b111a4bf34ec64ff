import {useEffect, useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {pullWorkOrderPhotos} from '~redux/sync/pullAssignedWorkOrders';
import {useIsOwner} from './useMember';
import {useRecords} from './useRecords';

/** Returns the work order's photos, oldest first. */
export function useWorkOrderPhotos(workOrderId) {
  const dispatch = useDispatch();
  const isOwner = useIsOwner();
  const photos = useRecords('photos');

  // In the background, a crew phone pulls the photos of only a few work orders.
  useEffect(
    () => (isOwner ? undefined : dispatch(pullWorkOrderPhotos(workOrderId))),
    [dispatch, isOwner, workOrderId],
  );

  return useMemo(
    () =>
      photos
        .filter(photo => photo.workOrderId === workOrderId)
        .sort((first, second) => first.takenAt - second.takenAt),
    [photos, workOrderId],
  );
}
