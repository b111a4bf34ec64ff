import X from 'lucide-react-native/icons/x';
import {StyleSheet} from 'react-native';
import Logo from '~assets/Logo';
import {
  HeaderSurface,
  IconButton,
  ScreenHeader,
  Text,
} from '~components/common';
import {SPACING} from '~theme';

const TITLE = 'One plan. Every tool.';

const PaywallHeader = ({isCompact, onClose}) =>
  isCompact ? (
    <ScreenHeader
      title={TITLE}
      subtitle="Subscribe to create and edit."
      onClose={onClose}
    />
  ) : (
    <HeaderSurface style={styles.content}>
      <IconButton
        icon={X}
        label="Close"
        color="onHeader"
        style={styles.closeButton}
        onPress={onClose}
      />
      <Logo height={56} />
      <Text
        role="heading"
        variant="title"
        color="onHeader"
        align="center"
        style={styles.title}>
        {TITLE}
      </Text>
      <Text color="onHeaderSecondary" align="center">
        Subscribe to keep creating and editing.
      </Text>
    </HeaderSurface>
  );

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.xl,
  },
  closeButton: {position: 'absolute', top: SPACING.sm, left: SPACING.xs},
  title: {marginTop: SPACING.md},
});

export default PaywallHeader;
