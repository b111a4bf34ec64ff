import {useCallback, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardController,
} from 'react-native-keyboard-controller';
import {ScrollContext} from '~context/ScrollContext';
import {CONTENT_COLUMN, SPACING} from '~theme';

/**
 * The scrolling column of a screen or sheet, which keeps the focused field
 * visible. Set `isResizedByKeyboard` when an ancestor avoids the keyboard.
 */
const ScrollBody = ({
  isResizedByKeyboard,
  isScrollLocked,
  bottomOffset,
  contentStyle,
  children,
}) => {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);

  const scrollToView = useCallback(view => {
    view?.measureLayout(contentRef.current, (left, top) =>
      scrollViewRef.current?.scrollTo({y: Math.max(0, top - SPACING.xxl)}),
    );
  }, []);

  const handleLayout = () => {
    if (isResizedByKeyboard && KeyboardController.isVisible()) {
      scrollToView(focusedViewRef.current);
    }
  };

  return (
    <KeyboardAwareScrollView
      ref={scrollViewRef}
      enabled={!isResizedByKeyboard}
      scrollEnabled={!isScrollLocked}
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
      onLayout={handleLayout}>
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
        onFocus={event => (focusedViewRef.current = event.target)}
        onBlur={() => (focusedViewRef.current = null)}>
        <ScrollContext value={scrollToView}>{children}</ScrollContext>
      </View>
    </KeyboardAwareScrollView>
  );
};

const styles = StyleSheet.create({
  container: {flexGrow: 1},
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
});

export default ScrollBody;
