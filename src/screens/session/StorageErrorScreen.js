import {ErrorView} from '~components/common';
import {useSession} from '~context/SessionContext';
import SessionScreen from './SessionScreen';

const StorageErrorScreen = () => {
  const {restart} = useSession();

  return (
    <SessionScreen>
      <ErrorView
        title="Your saved work didn’t open"
        error={{code: 'storage-unreadable'}}
        onRetry={restart}
      />
    </SessionScreen>
  );
};

export default StorageErrorScreen;
