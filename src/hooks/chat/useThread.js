import {useIsFocused} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {MESSAGE_PAGE_SIZE} from '~domain/chat/messages';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useIsAppActive} from '~hooks/ui/useIsAppActive';
import {loadMessagePage, pullChannel} from '~redux/chat/pullMessages';
import {markNotificationsRead} from '~redux/notifications/markNotificationsRead';
import {channelRead} from '~redux/reducers/chatSlice';
import {
  selectMessages,
  selectStoredMessagesByChannel,
} from '~redux/selectors/chat';
import {selectUnreadNotifications} from '~redux/selectors/notifications';

/**
 * Listens to `channel`. Returns its `messages`, oldest first, and `history`:
 * `{hasFirstPage, hasOlder, loadOlder, isPending, error}`.
 */
export function useThread(channel) {
  const dispatch = useDispatch();
  const messages = useSelector(state => selectMessages(state, channel));
  // The ids of the oldest page, newest first; null before the first result.
  const [pageIds, setPageIds] = useState(null);

  useEffect(
    () => dispatch(pullChannel(channel, setPageIds)),
    [channel, dispatch],
  );

  // Another listener can remove that page. Paging then resumes from what is left.
  const cursorMessage = useSelector(state => {
    const stored = selectStoredMessagesByChannel(state).get(channel) ?? [];
    return (
      stored.find(message => message.id === pageIds?.at(-1)) ??
      stored.find(message => message.syncedAt)
    );
  });
  const hasOlder =
    pageIds?.length > 0 &&
    (pageIds.length === MESSAGE_PAGE_SIZE ||
      pageIds.at(-1) !== cursorMessage?.id);

  const {run: loadOlder, ...status} = useAsyncAction(
    async () =>
      setPageIds(await dispatch(loadMessagePage(channel, cursorMessage))),
    {onError: null},
  );

  return {
    messages,
    history: {hasFirstPage: pageIds !== null, hasOlder, loadOlder, ...status},
  };
}

/** Marks `channel` and its notification as read while the user can see it. */
export function useMarkThreadRead(channel) {
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const isVisible = useIsAppActive() && isFocused;
  const syncedAt = useSelector(
    state =>
      selectMessages(state, channel).findLast(message => message.syncedAt)
        ?.syncedAt,
  );
  const notification = useSelector(state =>
    selectUnreadNotifications(state).find(
      ({kind, target}) => kind === 'message' && target.id === channel,
    ),
  );

  useEffect(() => {
    if (isVisible && syncedAt) {
      dispatch(channelRead({channel, syncedAt}));
    }
  }, [channel, dispatch, isVisible, syncedAt]);

  useEffect(() => {
    if (isVisible && notification) {
      dispatch(markNotificationsRead(({id}) => id === notification.id));
    }
  }, [dispatch, isVisible, notification]);
}
