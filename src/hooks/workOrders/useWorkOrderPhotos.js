import {useEffect, useMemo} from 'react';
import {useDispatch} from 'react-redux';
import {useIsOwner} from '~hooks/members/useMember';
import {useRecords} from '~hooks/store/useRecords';
import {pullWorkOrderPhotos} from '~redux/sync/pullAssignedWorkOrders';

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
