import Menu from 'lucide-react-native/icons/menu';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import {useState} from 'react';
import {AppTabBar, MoreDrawer} from '~components/navigation';
import {describeSyncStatus} from '~components/sync/describeSyncStatus';
import {ROLE_LABELS} from '~domain/members/roles';
import {useTotalUnreadMessageCount} from '~hooks/chat/useConversations';
import {useMember} from '~hooks/members/useMember';
import {useSyncStatus} from '~hooks/store/useSyncStatus';

const CHAT_TAB = {name: 'Chat', label: 'Chat', icon: MessageCircle};
const MORE_TAB = {name: 'More', label: 'More', icon: Menu};

/** Shows `tabs`, Chat and More, which opens a drawer of `drawerItems`. */
const MainTabBar = ({state, navigation, tabs, drawerItems}) => {
  const member = useMember();
  const syncStatus = useSyncStatus();
  const unreadCount = useTotalUnreadMessageCount();
  const [isDrawerOpen, setIsDrawerOpen] = useState(false);
  const routeName = state.routes[state.index].name;
  const screenTabs = [...tabs, {...CHAT_TAB, badgeCount: unreadCount}];
  const activeTab = screenTabs.find(tab => tab.name === routeName) ?? MORE_TAB;

  const selectRoute = name => {
    setIsDrawerOpen(name === MORE_TAB.name);
    if (name !== MORE_TAB.name) {
      navigation.navigate(name);
    }
  };

  return (
    <>
      <AppTabBar
        tabs={[...screenTabs, MORE_TAB]}
        activeName={activeTab.name}
        onSelect={selectRoute}
      />
      <MoreDrawer
        isVisible={isDrawerOpen}
        memberName={member.name}
        roleLabel={ROLE_LABELS[member.role]}
        items={drawerItems}
        activeName={routeName}
        status={describeSyncStatus(syncStatus)}
        onSelect={selectRoute}
        onClose={() => setIsDrawerOpen(false)}
      />
    </>
  );
};

export default MainTabBar;
