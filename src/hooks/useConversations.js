import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {listConversations} from '~domain/chat/conversations';
import {
  selectMessagesByChannel,
  selectTotalUnreadCount,
  selectUnreadCounts,
} from '~redux/selectors/chat';
import {useFocusedSelector} from './useFocusedSelector';
import {useMember} from './useMember';
import {useRecords} from './useRecords';

export function useConversations(query) {
  const workOrders = useRecords('workOrders');
  const messagesByChannel = useFocusedSelector(selectMessagesByChannel);
  return useMemo(
    () => listConversations({workOrders, messagesByChannel, query}),
    [messagesByChannel, query, workOrders],
  );
}

export function useUnreadMessageCount(channel) {
  const {id} = useMember();
  return useSelector(state => selectUnreadCounts(state, id).get(channel) ?? 0);
}

export function useTotalUnreadMessageCount() {
  const {id} = useMember();
  return useSelector(state => selectTotalUnreadCount(state, id));
}
