import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {createNativeStackNavigator} from '@react-navigation/native-stack';

export const Stack = createNativeStackNavigator();
export const Tab = createBottomTabNavigator();

/** Every screen draws its own ScreenHeader. */
export const SCREEN_OPTIONS = {headerShown: false};
