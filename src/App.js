import SyncBanner from '~components/sync/SyncBanner';
import UiProviders from '~components/UiProviders';
import {AdaptersContext} from '~context/AdaptersContext';
import {SessionProvider} from '~context/SessionContext';
import RootNavigator from '~routes/RootNavigator';

const App = ({adapters}) => (
  <AdaptersContext value={adapters}>
    <UiProviders banner={<SyncBanner />}>
      <SessionProvider>
        <RootNavigator />
      </SessionProvider>
    </UiProviders>
  </AdaptersContext>
);

export default App;
