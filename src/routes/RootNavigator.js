import {NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {useSession} from '~context/SessionContext';
import DeactivatedScreen from '~screens/session/DeactivatedScreen';
import LoadingAccountScreen from '~screens/session/LoadingAccountScreen';
import StorageErrorScreen from '~screens/session/StorageErrorScreen';
import MemberNavigator from './MemberNavigator';
import SetupNavigator from './SetupNavigator';
import SignInNavigator from './SignInNavigator';
import {useNavigationTheme} from './useNavigationTheme';

const CONTENT_BY_STATUS = {
  active: MemberNavigator,
  deactivated: DeactivatedScreen,
  loadingMember: LoadingAccountScreen,
  noBusiness: SetupNavigator,
  signedOut: SignInNavigator,
  storageError: StorageErrorScreen,
};

const RootNavigator = () => {
  const {device} = useAdapters();
  const {status} = useSession();
  const theme = useNavigationTheme();
  const Content = CONTENT_BY_STATUS[status];
  const hasStarted = status !== 'starting';

  useEffect(() => {
    if (hasStarted) {
      device.hideSplash();
    }
  }, [device, hasStarted]);

  return (
    <NavigationContainer key={status} theme={theme}>
      {Content && <Content />}
    </NavigationContainer>
  );
};

export default RootNavigator;
