import {ScrollView, View} from 'react-native';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import Button from './Button';
import Overlay from './Overlay';
import Stack from './Stack';
import Text from './Text';

/** Shown through `useConfirm`. */
const ConfirmDialog = ({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onAnswer,
  onClosed,
}) => {
  const styles = useStyles();
  const cancelDialog = () => onAnswer(false);
  return (
    <Overlay
      label={title}
      isVisible={isVisible}
      onClose={cancelDialog}
      onClosed={onClosed}>
      <View style={styles.dialog} onAccessibilityEscape={cancelDialog}>
        <ScrollView alwaysBounceVertical={false}>
          <Stack gap="sm">
            <Text role="heading" variant="heading">
              {title}
            </Text>
            <Text color="textSecondary">{message}</Text>
          </Stack>
        </ScrollView>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel}
            variant="outline"
            onPress={cancelDialog}
          />
        </Stack>
      </View>
    </Overlay>
  );
};

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '86%',
    maxWidth: SIZES.maxDialogWidth,
    maxHeight: '85%',
    margin: 'auto',
    gap: SPACING.xl,
    padding: SPACING.xl,
    borderRadius: RADII.dialog,
    backgroundColor: colors.card,
  },
}));

export default ConfirmDialog;
