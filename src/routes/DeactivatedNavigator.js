import DeactivatedScreen from '~screens/session/DeactivatedScreen';
import {SCREEN_OPTIONS, Stack} from './navigators';
import SetupNavigator from './SetupNavigator';

const DeactivatedNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Deactivated" component={DeactivatedScreen} />
    <Stack.Screen name="Setup" component={SetupNavigator} />
  </Stack.Navigator>
);

export default DeactivatedNavigator;
