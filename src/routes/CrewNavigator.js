import CrewTabs from './CrewTabs';
import {SCREEN_OPTIONS, Stack} from './navigators';
import {SHARED_SCREENS} from './sharedScreens';

const CrewNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Tabs" component={CrewTabs} />
    {SHARED_SCREENS}
  </Stack.Navigator>
);

export default CrewNavigator;
