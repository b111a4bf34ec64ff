import {
  NavigationContainerRefContext,
  StackActions,
} from '@react-navigation/native';
import {useCallback, useContext} from 'react';
import {shallowEqual, useDispatch, useSelector} from 'react-redux';
import {markNotificationsRead} from '~redux/notifications/markNotificationsRead';
import {
  selectNotifications,
  selectUnreadNotifications,
} from '~redux/selectors/notifications';

/** The `table` of a notification's target → a function from its `id` to a route. */
const TARGET_ROUTES = {
  invites: () => ({name: 'Crew'}),
  invoices: invoiceId => ({name: 'Invoice', params: {invoiceId}}),
  messages: channel => ({name: 'Thread', params: {channel}}),
  quotes: quoteId => ({name: 'Quote', params: {quoteId}}),
  workOrders: workOrderId => ({name: 'WorkOrder', params: {workOrderId}}),
};

function getTargetRoute(target) {
  return TARGET_ROUTES[target?.table]?.(target.id) ?? {name: 'Notifications'};
}

export function isTargetOpen(containerRef, target) {
  const {name, params} = getTargetRoute(target);
  const route = containerRef.getCurrentRoute();
  return route?.name === name && shallowEqual(route.params, params);
}

/** Returns the member's notifications, newest first. */
export function useNotifications() {
  const dispatch = useDispatch();
  return {
    notifications: useSelector(selectNotifications),
    markAllRead: () => dispatch(markNotificationsRead(() => true)),
  };
}

export function useUnreadNotificationCount() {
  return useSelector(state => selectUnreadNotifications(state).length);
}

/** Returns a function that marks a notification as read and opens its target. */
export function useOpenNotification() {
  const containerRef = useContext(NavigationContainerRefContext);
  const dispatch = useDispatch();

  return useCallback(
    ({id, target}) => {
      dispatch(markNotificationsRead(notification => notification.id === id));
      if (!isTargetOpen(containerRef, target)) {
        const {name, params} = getTargetRoute(target);
        containerRef.dispatch(StackActions.push(name, params));
      }
    },
    [containerRef, dispatch],
  );
}
