import X from 'lucide-react-native/icons/x';
import {Image, ScrollView, View} from 'react-native';
import {Icon, Pressable} from '~components/common';
import {createThemedStyles, ICON_SIZES, RADII, SPACING} from '~theme';

const THUMBNAIL_SIZE = 64;

/** The picked `images` that the composer has not sent yet. */
const AttachmentList = ({images, onRemove}) => {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.list}>
      {images.map((image, index) => (
        <Pressable
          key={image.uri}
          aria-label={`Remove photo ${index + 1}`}
          onPress={() => onRemove(image)}>
          <Image
            source={{uri: image.uri}}
            resizeMethod="resize"
            style={styles.image}
          />
          <View style={styles.removeMark}>
            <Icon icon={X} size={ICON_SIZES.xs} color="onHeader" />
          </View>
        </Pressable>
      ))}
    </ScrollView>
  );
};

const useStyles = createThemedStyles(colors => ({
  list: {gap: SPACING.sm, paddingBottom: SPACING.xs},
  image: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: RADII.button,
    backgroundColor: colors.muted,
  },
  removeMark: {
    position: 'absolute',
    top: SPACING.xs,
    right: SPACING.xs,
    padding: SPACING.xxs,
    borderRadius: RADII.pill,
    backgroundColor: colors.header,
  },
}));

export default AttachmentList;
