import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext, useState} from 'react';
import {View} from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import {ScreenBannerContext} from '~context/ScreenBannerContext';
import {useBottomInset} from '~hooks/ui/useBottomInset';
import {CONTENT_COLUMN, createThemedStyles, SPACING} from '~theme';
import ScreenFooter from './ScreenFooter';
import ScrollBody from './ScrollBody';

/**
 * The frame of every screen. `children` scroll in a padded column, unless
 * `isScrollable` is false, as for a `List`. `footer` holds the actions and
 * `footerBand` the totals above them; both stay above the keyboard.
 * `isScrollLocked` leaves a gesture in progress to a child.
 */
const Screen = ({
  header,
  footer,
  footerBand,
  isScrollable = true,
  isScrollLocked,
  children,
}) => {
  const styles = useStyles();
  const banner = useContext(ScreenBannerContext);
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const screenFooter =
    footer || footerBand ? (
      <ScreenFooter band={footerBand}>{footer}</ScreenFooter>
    ) : null;

  return (
    <View style={styles.screen}>
      <View style={styles.header}>{header}</View>
      {header && banner}
      {isScrollable ? (
        <>
          <ScrollBody
            isScrollLocked={isScrollLocked}
            bottomOffset={footerHeight + SPACING.xxl + SPACING.lg}
            contentStyle={
              !screenFooter && {paddingBottom: bottomInset + SPACING.lg}
            }>
            {children}
          </ScrollBody>
          <KeyboardStickyView
            offset={{opened: tabBarHeight ?? bottomInset}}
            onLayout={event =>
              setFooterHeight(event.nativeEvent.layout.height)
            }>
            {screenFooter}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottomInset}
          style={styles.screen}>
          <View style={styles.fixedBody}>{children}</View>
          {screenFooter}
        </KeyboardAvoidingView>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.page},
  // The banner extends behind the header's rounded corners.
  header: {zIndex: 1},
  fixedBody: {...CONTENT_COLUMN, flex: 1},
}));

export default Screen;
