import {createSelector} from '@reduxjs/toolkit';
import {listTableRecords} from '../store/shards';

/** Newest first. */
export const selectNotifications = createSelector(
  [state => state.records.notifications],
  shards =>
    listTableRecords(shards).sort(
      (first, second) => second.createdAt - first.createdAt,
    ),
);

export const selectUnreadNotifications = createSelector(
  [selectNotifications],
  notifications => notifications.filter(({readAt}) => !readAt),
);
