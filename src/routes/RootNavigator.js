import {NavigationContainer} from '@react-navigation/native';
import {useEffect} from 'react';
import {useAdapters} from '~context/AdaptersContext';
import {useSession} from '~context/SessionContext';
import InviteGate from '~screens/crew/InviteGate';
import LoadingAccountScreen from '~screens/session/LoadingAccountScreen';
import StorageErrorScreen from '~screens/session/StorageErrorScreen';
import DeactivatedNavigator from './DeactivatedNavigator';
import MemberNavigator from './MemberNavigator';
import SetupNavigator from './SetupNavigator';
import SignInNavigator from './SignInNavigator';
import {useNavigationTheme} from './useNavigationTheme';

const NewUserFlow = () => (
  <InviteGate>
    <SetupNavigator />
  </InviteGate>
);

const CONTENT_BY_STATUS = {
  active: MemberNavigator,
  deactivated: DeactivatedNavigator,
  loadingMember: LoadingAccountScreen,
  noBusiness: NewUserFlow,
  signedOut: SignInNavigator,
  storageError: StorageErrorScreen,
};

const RootNavigator = () => {
  const {device, navigation} = useAdapters();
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
    <NavigationContainer key={status} theme={theme} {...navigation}>
      {Content && <Content />}
    </NavigationContainer>
  );
};

export default RootNavigator;
