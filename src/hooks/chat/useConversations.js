import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {listConversations} from '~domain/chat/conversations';
import {useMember} from '~hooks/members/useMember';
import {useFocusedSelector} from '~hooks/store/useFocusedSelector';
import {useRecords} from '~hooks/store/useRecords';
import {
  selectMessagesByChannel,
  selectTotalUnreadCount,
  selectUnreadCounts,
} from '~redux/selectors/chat';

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
