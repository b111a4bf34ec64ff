import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import SearchX from 'lucide-react-native/icons/search-x';
import {useDeferredValue, useState} from 'react';
import ConversationCard from '~components/chat/ConversationCard';
import {EmptyListPrompt, List, Screen, SearchInput} from '~components/common';
import TabScreenHeader from '~components/navigation/TabScreenHeader';
import {formatUnreadCount} from '~domain/chat/messages';
import {
  useConversations,
  useTotalUnreadMessageCount,
} from '~hooks/chat/useConversations';
import {useRecords} from '~hooks/store/useRecords';
import {useToday} from '~hooks/store/useTime';

const getChannel = conversation => conversation.channel;

const ChatScreen = () => {
  const today = useToday();
  const [query, setQuery] = useState('');
  const conversations = useConversations(useDeferredValue(query));
  const unreadCount = useTotalUnreadMessageCount();
  const isSearchable = useRecords('workOrders').length > 0 || query !== '';

  return (
    <Screen
      isScrollable={false}
      header={
        <TabScreenHeader
          title="Chat"
          subtitle={
            unreadCount > 0
              ? `${formatUnreadCount(unreadCount)} unread`
              : 'No unread messages'
          }
        />
      }>
      <List
        toolbar={
          isSearchable && (
            <SearchInput
              placeholder="Search job or client"
              value={query}
              onChangeText={setQuery}
            />
          )
        }
        data={conversations}
        keyExtractor={getChannel}
        renderItem={({item}) => (
          <ConversationCard conversation={item} today={today} />
        )}
        ListEmptyComponent={
          <EmptyListPrompt
            icon={SearchX}
            title="No chats match"
            message="Try another job title or client name."
          />
        }
        ListFooterComponent={
          !isSearchable && (
            <EmptyListPrompt
              icon={ClipboardList}
              title="No job chats yet"
              message="Every job gets its own chat for questions and photos."
            />
          )
        }
      />
    </Screen>
  );
};

export default ChatScreen;
