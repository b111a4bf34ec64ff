import {useEffect} from 'react';
import {ErrorView} from '~components/common';
import {useAdapters} from '~context/AdaptersContext';
import SessionScreen from './SessionScreen';

/** Replaces the navigators after a render error. The sync keeps running. */
const RenderErrorScreen = ({resetErrorBoundary}) => {
  const {device} = useAdapters();

  // An error in the first render leaves the splash screen on top.
  useEffect(() => {
    device.hideSplash();
  }, [device]);

  return (
    <SessionScreen>
      <ErrorView
        title="This screen didn’t open"
        error={{code: 'render-failed'}}
        onRetry={() => resetErrorBoundary()}
      />
    </SessionScreen>
  );
};

export default RenderErrorScreen;
