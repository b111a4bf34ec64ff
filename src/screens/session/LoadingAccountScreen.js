import CloudOff from 'lucide-react-native/icons/cloud-off';
import {EmptyListPrompt, LoadingView} from '~components/common';
import {NEEDS_CONNECTION_MESSAGE} from '~errors/messages/common';
import {useIsOnline} from '~hooks/requests/useIsOnline';
import SessionScreen from './SessionScreen';

const LoadingAccountScreen = () => {
  const isOnline = useIsOnline();

  return (
    <SessionScreen>
      {isOnline ? (
        <LoadingView label="Loading your business…" />
      ) : (
        <EmptyListPrompt
          icon={CloudOff}
          tone="orange"
          title={NEEDS_CONNECTION_MESSAGE}
          message="Connect once to load your business. After that, Crewslip works without signal."
        />
      )}
    </SessionScreen>
  );
};

export default LoadingAccountScreen;
