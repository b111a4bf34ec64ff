import CloudOff from 'lucide-react-native/icons/cloud-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {Icon, Pressable, Row, Text} from '~components/common';
import {useThumbnailSource} from '~hooks/media/usePhotoSource';
import {createThemedStyles, ICON_SIZES, RADII, SPACING, TONES} from '~theme';
import PhotoImage from './PhotoImage';

const UPLOAD_STATE_BADGES = {
  pending: {label: 'Pending', icon: CloudOff, tone: TONES.orange},
  failed: {label: 'Failed', icon: TriangleAlert, tone: TONES.red},
};

/** `photo` is `{id, url, uploadState}`. It is square unless `style` says otherwise. */
const PhotoThumbnail = ({photo, label, style, onPress}) => {
  const styles = useStyles();
  const source = useThumbnailSource(photo);
  const badge = UPLOAD_STATE_BADGES[source.uploadState];

  return (
    <Pressable
      aria-label={`${label}, ${source.uploadState}`}
      style={[styles.thumbnail, style]}
      onPress={onPress}>
      <PhotoImage aria-hidden source={source} resizeMode="cover" />
      {badge && (
        <Row
          gap="xxs"
          justify="center"
          style={[styles.badge, {backgroundColor: badge.tone.fill}]}>
          <Icon
            icon={badge.icon}
            size={ICON_SIZES.xxs}
            color={badge.tone.text}
          />
          <Text
            variant="smallMedium"
            color={badge.tone.text}
            numberOfLines={1}
            adjustsFontSizeToFit>
            {badge.label}
          </Text>
        </Row>
      )}
    </Pressable>
  );
};

const useStyles = createThemedStyles(colors => ({
  thumbnail: {
    aspectRatio: 1,
    overflow: 'hidden',
    borderRadius: RADII.button,
    backgroundColor: colors.muted,
  },
  badge: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingVertical: SPACING.xxs,
  },
}));

export default PhotoThumbnail;
