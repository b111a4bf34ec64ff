import Camera from 'lucide-react-native/icons/camera';
import Send from 'lucide-react-native/icons/send';
import {useState} from 'react';
import {TextInput} from 'react-native';
import {FieldFrame, IconButton, Row} from '~components/common';
import {useDiscardGuard} from '~components/form';
import PhotoSourceSheet from '~components/photos/PhotoSourceSheet';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {MAX_ATTACHMENT_COUNT, useComposer} from '~hooks/chat/useComposer';
import {
  createThemedStyles,
  RADII,
  SIZES,
  SPACING,
  TYPOGRAPHY,
  useTheme,
} from '~theme';
import AttachmentList from './AttachmentList';

const MAX_VISIBLE_LINE_COUNT = 5;

const DISCARD_TEXTS = {
  title: 'Discard unsent photos?',
  message: 'The photos you added to this message haven’t been sent.',
  cancelLabel: 'Stay here',
};

const Composer = ({channel}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const requireSubscription = useSubscriptionGuard();
  const composer = useComposer(channel);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The text is stored as a draft, but the picker's files are temporary.
  useDiscardGuard(composer.images.length > 0, DISCARD_TEXTS);

  return (
    <FieldFrame
      hint={
        !composer.canAttach &&
        `You can send up to ${MAX_ATTACHMENT_COUNT} photos at a time.`
      }
      error={composer.error}>
      {composer.images.length > 0 && (
        <AttachmentList
          images={composer.images}
          onRemove={composer.removeImage}
        />
      )}
      <Row align="flex-end">
        <IconButton
          icon={Camera}
          label="Add photo"
          isDisabled={!composer.canAttach}
          onPress={() => requireSubscription(() => setIsSheetOpen(true))}
        />
        <TextInput
          multiline
          aria-label="Message"
          placeholder="Message"
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.primary}
          value={composer.text}
          style={[styles.input, composer.error && styles.invalid]}
          onChangeText={composer.setText}
        />
        <IconButton
          icon={Send}
          label="Send"
          variant="accent"
          isDisabled={!composer.canSend}
          onPress={() => requireSubscription(composer.sendMessages)}
        />
      </Row>
      <PhotoSourceSheet
        isVisible={isSheetOpen}
        onSelect={composer.attachImages}
        onClose={() => setIsSheetOpen(false)}
      />
    </FieldFrame>
  );
};

const useStyles = createThemedStyles(colors => ({
  input: {
    ...TYPOGRAPHY.large,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: (MAX_VISIBLE_LINE_COUNT + 1) * TYPOGRAPHY.large.lineHeight,
    paddingHorizontal: SPACING.card,
    paddingTop: SPACING.control,
    paddingBottom: SPACING.control,
    borderWidth: 1,
    borderColor: colors.inputOutline,
    borderRadius: RADII.input,
    includeFontPadding: false,
    color: colors.text,
  },
  invalid: {borderColor: colors.error},
}));

export default Composer;
