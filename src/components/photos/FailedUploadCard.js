import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  Button,
  Card,
  Columns,
  Row,
  Stack,
  Text,
  useConfirm,
} from '~components/common';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useUploadActions} from '~hooks/media/useUploads';
import PhotoThumbnail from './PhotoThumbnail';
import PhotoViewer from './PhotoViewer';

const THUMBNAIL_SIZE = 76;

/** Keeps a refused upload reachable when its record is no longer on this phone. */
const FailedUploadCard = ({upload}) => {
  const confirm = useConfirm();
  const {discardUpload, retryUpload} = useUploadActions();
  const [isViewerOpen, setIsViewerOpen] = useState(false);
  const photo = {id: upload.id, url: null};

  const confirmDiscard = async () => {
    const isConfirmed = await confirm({
      title: 'Discard this photo?',
      message: 'It’s removed from Crewslip for good.',
      confirmLabel: 'Discard photo',
      isDestructive: true,
    });
    if (isConfirmed) {
      discardUpload(upload);
    }
  };

  return (
    <Card>
      <Stack>
        <Row gap="md">
          <PhotoThumbnail
            photo={photo}
            label="Photo"
            style={styles.thumbnail}
            onPress={() => setIsViewerOpen(true)}
          />
          <Stack gap="xs" style={styles.texts}>
            <Text variant="largeStrong">Photo not uploaded</Text>
            <Text color="error">{getErrorMessage(upload.error)}</Text>
          </Stack>
        </Row>
        <Columns>
          <Button
            label="Discard"
            variant="danger"
            isCompact
            onPress={confirmDiscard}
          />
          <Button label="Retry" isCompact onPress={() => retryUpload(upload)} />
        </Columns>
      </Stack>
      {isViewerOpen && (
        <PhotoViewer photos={[photo]} onClose={() => setIsViewerOpen(false)} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  thumbnail: {width: THUMBNAIL_SIZE},
  texts: {flex: 1},
});

export default FailedUploadCard;
