import RejectedChangesScreen from '~screens/sync/RejectedChangesScreen';
import {SCREEN_OPTIONS, Stack} from './navigators';
import OwnerTabs from './OwnerTabs';

const OwnerNavigator = () => (
  <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
    <Stack.Screen name="Tabs" component={OwnerTabs} />
    <Stack.Screen name="RejectedChanges" component={RejectedChangesScreen} />
  </Stack.Navigator>
);

export default OwnerNavigator;
