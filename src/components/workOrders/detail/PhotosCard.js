import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Button, ListRow, SectionCard} from '~components/common';
import PhotoThumbnail from '~components/photos/PhotoThumbnail';
import PhotoViewer from '~components/photos/PhotoViewer';
import {MAX_PHOTO_COUNT} from '~domain/limits';
import {formatCount} from '~domain/text';
import {useWorkOrderPhotos} from '~hooks/workOrders/useWorkOrderPhotos';
import {SPACING} from '~theme';
import AddPhotoButton from './AddPhotoButton';
import PhotoDetails from './PhotoDetails';

/** Fills whole rows of three or four cells. */
const PAGE_SIZE = 24;
const MIN_FOUR_COLUMN_WIDTH = 360;

function describePhotos(photos) {
  const pendingCount = photos.filter(
    photo => photo.uploadState === 'pending',
  ).length;
  return pendingCount > 0
    ? `${pendingCount} of ${photos.length} waiting to upload`
    : formatCount(photos.length, 'photo');
}

const renderDetails = photo => <PhotoDetails key={photo.id} photo={photo} />;

const PhotosCard = ({workOrderId}) => {
  const photos = useWorkOrderPhotos(workOrderId);
  const {width} = useWindowDimensions();
  const [viewedIndex, setViewedIndex] = useState(null);
  // The Add photo button takes one cell.
  const [thumbnailCount, setThumbnailCount] = useState(PAGE_SIZE - 1);
  const hiddenCount = Math.max(0, photos.length - thumbnailCount);
  const cellStyle = [
    styles.cell,
    width < MIN_FOUR_COLUMN_WIDTH && styles.wideCell,
  ];

  // Deleting the last photo closes the viewer.
  if (viewedIndex !== null && photos.length === 0) {
    setViewedIndex(null);
  }

  return (
    <>
      <SectionCard
        title="Photos"
        detail={photos.length > 0 && describePhotos(photos)}>
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label="Show earlier photos"
            onPress={() => setThumbnailCount(thumbnailCount + PAGE_SIZE)}
          />
        )}
        <View style={styles.grid}>
          {[...photos.entries()].slice(hiddenCount).map(([index, photo]) => (
            <View key={photo.id} style={cellStyle}>
              <PhotoThumbnail
                photo={photo}
                label={photo.caption || `Photo ${index + 1}`}
                onPress={() => setViewedIndex(index)}
              />
            </View>
          ))}
          {photos.length < MAX_PHOTO_COUNT && (
            <View style={cellStyle}>
              <AddPhotoButton
                workOrderId={workOrderId}
                maxCount={MAX_PHOTO_COUNT - photos.length}
              />
            </View>
          )}
        </View>
        {photos.length >= MAX_PHOTO_COUNT && (
          <ListRow
            title={`A job can have ${MAX_PHOTO_COUNT} photos`}
            subtitle="Delete one to add another."
          />
        )}
      </SectionCard>
      {viewedIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewedIndex}
          renderDetails={renderDetails}
          onClose={() => setViewedIndex(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -SPACING.xs,
    paddingVertical: SPACING.sm,
  },
  cell: {width: '25%', padding: SPACING.xs},
  wideCell: {width: '33.3%'},
});

export default PhotosCard;
