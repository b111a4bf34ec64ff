import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Share2 from 'lucide-react-native/icons/share-2';
import {useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {IconButton, Overlay, ScreenHeader} from '~components/common';
import ConfirmOutlet from '~components/common/ConfirmOutlet';
import ToastOutlet from '~components/common/ToastOutlet';
import {useAdapters} from '~context/AdaptersContext';
import {usePhotoSource} from '~hooks/media/usePhotoSource';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {CONTENT_COLUMN, createThemedStyles, RADII, SPACING} from '~theme';
import PhotoPager from './PhotoPager';

/**
 * Shows `photos`, a non-empty list of `{id, url, uploadState, caption}`, on the
 * full screen while mounted. `renderDetails(photo)` fills the panel below.
 */
const PhotoViewer = ({photos, initialIndex = 0, renderDetails, onClose}) => {
  const styles = useStyles();
  const {bottom} = useSafeAreaInsets();
  const {sharing} = useAdapters();
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // A deletion can shorten `photos`.
  const index = Math.min(selectedIndex, photos.length - 1);
  const {uri} = usePhotoSource(photos[index]);
  const hasMultiplePhotos = photos.length > 1;

  const {run: sharePhoto} = useAsyncAction(() =>
    sharing.shareFile({uri, fileName: 'Photo.jpg', contentType: 'image/jpeg'}),
  );

  return (
    <Overlay label="Photo" isVisible onClose={onClose}>
      <View style={styles.viewer} onAccessibilityEscape={onClose}>
        <ScreenHeader
          title={
            hasMultiplePhotos ? `${index + 1} of ${photos.length}` : 'Photo'
          }
          actions={
            <>
              {hasMultiplePhotos && (
                <>
                  <IconButton
                    icon={ChevronLeft}
                    label="Previous photo"
                    variant="header"
                    isDisabled={index === 0}
                    onPress={() => setSelectedIndex(index - 1)}
                  />
                  <IconButton
                    icon={ChevronRight}
                    label="Next photo"
                    variant="header"
                    isDisabled={index === photos.length - 1}
                    onPress={() => setSelectedIndex(index + 1)}
                  />
                </>
              )}
              <IconButton
                icon={Share2}
                label="Share photo"
                variant="header"
                isDisabled={!uri}
                onPress={sharePhoto}
              />
            </>
          }
          onClose={onClose}
        />
        <PhotoPager
          photos={photos}
          index={index}
          onChangeIndex={setSelectedIndex}
        />
        {renderDetails && (
          <View style={[styles.details, {paddingBottom: bottom + SPACING.md}]}>
            {renderDetails(photos[index])}
          </View>
        )}
      </View>
      <ConfirmOutlet isEnabled />
      <ToastOutlet />
    </Overlay>
  );
};

const useStyles = createThemedStyles(colors => ({
  viewer: {flex: 1, backgroundColor: colors.photoBackdrop},
  details: {
    ...CONTENT_COLUMN,
    padding: SPACING.gutter,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.card,
  },
}));

export default PhotoViewer;
