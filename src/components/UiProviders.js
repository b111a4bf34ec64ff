import {StatusBar} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {KeyboardProvider} from 'react-native-keyboard-controller';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {ScreenBannerContext} from '~context/ScreenBannerContext';
import ConfirmProvider from './common/ConfirmProvider';
import ToastOutlet from './common/ToastOutlet';

/** Every `Screen` renders the `banner` element under its header. */
const UiProviders = ({banner, children}) => (
  <GestureHandlerRootView>
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <KeyboardProvider>
        <StatusBar barStyle="light-content" />
        <ScreenBannerContext value={banner}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </ScreenBannerContext>
        <ToastOutlet />
      </KeyboardProvider>
    </SafeAreaProvider>
  </GestureHandlerRootView>
);

export default UiProviders;
