import MessageCircle from 'lucide-react-native/icons/message-circle';
import {EmptyListPrompt, LoadingView} from '~components/common';
import {useIsOnline} from '~hooks/requests/useIsOnline';

const EmptyThread = ({workOrder, hasFirstPage}) => {
  const isOnline = useIsOnline();

  if (!hasFirstPage) {
    return isOnline ? (
      <LoadingView label="Loading messages…" />
    ) : (
      <EmptyListPrompt
        icon={MessageCircle}
        title="No messages on this phone"
        message="You can write now. It sends when you’re online."
      />
    );
  }
  return (
    <EmptyListPrompt
      icon={MessageCircle}
      title="No messages yet"
      message={
        workOrder
          ? 'Ask a question or send a photo of this job.'
          : 'Write the first one. Everyone on the team sees it.'
      }
    />
  );
};

export default EmptyThread;
