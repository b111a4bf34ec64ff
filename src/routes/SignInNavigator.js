import SignInCodeScreen from '~screens/signIn/SignInCodeScreen';
import SignInScreen from '~screens/signIn/SignInScreen';
import {SCREEN_OPTIONS, Stack} from './navigators';

const SignInNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
  </Stack.Navigator>
);

export default SignInNavigator;
