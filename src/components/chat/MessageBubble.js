import {View} from 'react-native';
import {Pressable, Text} from '~components/common';
import PhotoThumbnail from '~components/photos/PhotoThumbnail';
import {useAdapters} from '~context/AdaptersContext';
import {getMessagePhoto} from '~domain/chat/messages';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {createThemedStyles, RADII, SIZES, SPACING} from '~theme';
import {showToast} from '~utils/toast';

const COPY_ACTIONS = [{name: 'copy', label: 'Copy text'}];

/** `variant` is `received`, `sent` or `queued`. A long press copies the text. */
const MessageBubble = ({message, variant, onOpenPhoto}) => {
  const styles = useStyles();
  const {sharing} = useAdapters();
  const {id, body, hasPhoto} = message;

  const {run: copyText} = useAsyncAction(async () => {
    await sharing.copyText(body);
    showToast('Message copied');
  });

  return (
    <View style={[styles.bubble, styles[variant], hasPhoto && styles.wide]}>
      {hasPhoto && (
        <PhotoThumbnail
          photo={getMessagePhoto(message)}
          label="Photo"
          style={[styles.photo, body !== '' && styles.captionedPhoto]}
          onPress={() => onOpenPhoto(id)}
        />
      )}
      {body !== '' && (
        <Pressable
          accessibilityHint="Hold to copy"
          accessibilityActions={COPY_ACTIONS}
          style={styles.body}
          onAccessibilityAction={copyText}
          onLongPress={copyText}>
          <Text color={variant === 'received' ? 'onHeader' : 'text'}>
            {body}
          </Text>
        </Pressable>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(colors => {
  const sent = {
    borderBottomRightRadius: SPACING.xs,
    borderColor: colors.muted,
    backgroundColor: colors.muted,
  };
  return {
    bubble: {maxWidth: '100%', borderWidth: 1, borderRadius: RADII.card},
    wide: {width: 260},
    received: {
      borderBottomLeftRadius: SPACING.xs,
      borderColor: colors.header,
      backgroundColor: colors.header,
    },
    sent,
    queued: {...sent, borderStyle: 'dashed', borderColor: colors.inputOutline},
    photo: {aspectRatio: 3 / 2, margin: 3, borderRadius: RADII.chip},
    captionedPhoto: {marginBottom: 0},
    body: {
      justifyContent: 'center',
      minHeight: SIZES.touchTarget,
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
    },
  };
});

export default MessageBubble;
