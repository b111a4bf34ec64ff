import X from 'lucide-react-native/icons/x';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {CONTENT_COLUMN, createThemedStyles, RADII, SPACING} from '~theme';
import ConfirmOutlet from './ConfirmOutlet';
import IconButton from './IconButton';
import Overlay from './Overlay';
import Row from './Row';
import ScrollBody from './ScrollBody';
import SlideInView from './SlideInView';
import Stack from './Stack';
import Text from './Text';
import ToastOutlet from './ToastOutlet';

const SLIDE_DISTANCE = 240;

/**
 * `children` are mounted only while the sheet is open. With `isScrollable`
 * false the sheet takes its full height, for a `List`. Open native pickers and
 * other sheets from `onClosed`.
 */
const BottomSheet = ({
  isVisible = true,
  title,
  subtitle,
  footer,
  isScrollable = true,
  onClose,
  onClosed,
  children,
}) => {
  const styles = useStyles();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onClose={onClose}
      onClosed={onClosed}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        pointerEvents="box-none"
        style={[styles.container, {paddingTop: top + SPACING.xxl}]}>
        <SlideInView
          isVisible={isVisible}
          offsetY={SLIDE_DISTANCE}
          style={[
            styles.sheet,
            !isScrollable && styles.fullHeight,
            {paddingBottom: bottom},
          ]}
          onAccessibilityEscape={onClose}>
          <Row align="flex-start" style={styles.header}>
            <Stack gap="xxs" style={styles.titles}>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
              {subtitle ? (
                <Text variant="caption" color="textSecondary">
                  {subtitle}
                </Text>
              ) : null}
            </Stack>
            <IconButton
              icon={X}
              label="Close"
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          {isScrollable ? (
            <ScrollBody isResizedByKeyboard contentStyle={styles.body}>
              {children}
            </ScrollBody>
          ) : (
            children
          )}
          {footer && (
            <Stack gap="sm" style={styles.footer}>
              {footer}
            </Stack>
          )}
        </SlideInView>
      </KeyboardAvoidingView>
      <ConfirmOutlet isEnabled={isVisible} />
      <ToastOutlet />
    </Overlay>
  );
};

const useStyles = createThemedStyles(colors => ({
  container: {flex: 1, justifyContent: 'flex-end'},
  sheet: {
    ...CONTENT_COLUMN,
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: {flexGrow: 1},
  header: {
    paddingTop: SPACING.md,
    paddingLeft: SPACING.gutter,
    paddingRight: SPACING.xs,
  },
  // Centres the title's first line on the close button.
  titles: {flex: 1, paddingVertical: SPACING.control},
  body: {paddingTop: SPACING.sm},
  footer: {
    paddingHorizontal: SPACING.gutter,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));

export default BottomSheet;
