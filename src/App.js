import {ErrorBoundary} from 'react-error-boundary';
import SyncBanner from '~components/sync/SyncBanner';
import UiProviders from '~components/UiProviders';
import {AdaptersContext} from '~context/AdaptersContext';
import {SessionProvider} from '~context/SessionContext';
import RootNavigator from '~routes/RootNavigator';
import RenderErrorScreen from '~screens/session/RenderErrorScreen';

const App = ({adapters}) => (
  <AdaptersContext value={adapters}>
    <UiProviders banner={<SyncBanner />}>
      <SessionProvider>
        <ErrorBoundary FallbackComponent={RenderErrorScreen}>
          <RootNavigator />
        </ErrorBoundary>
      </SessionProvider>
    </UiProviders>
  </AdaptersContext>
);

export default App;
