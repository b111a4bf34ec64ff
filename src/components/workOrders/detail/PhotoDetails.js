import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';
import {
  Button,
  Columns,
  Notice,
  Stack,
  Text,
  useConfirm,
} from '~components/common';
import {TextEntrySheet} from '~components/form';
import {photoSchema} from '~domain/schemas/photo';
import {canDeletePhoto} from '~domain/workOrders/access';
import {getErrorMessage} from '~errors/getErrorMessage';
import {useUpload, useUploadActions} from '~hooks/media/useUploads';
import {useMember} from '~hooks/members/useMember';
import {useBusiness} from '~hooks/store/useBusiness';
import {useRecordWriter} from '~hooks/store/useRecordWriter';
import AuthorCaption from './AuthorCaption';

/** The viewer's panel. Only the member who took `photo` can caption it. */
const PhotoDetails = ({photo}) => {
  const confirm = useConfirm();
  const member = useMember();
  const {subscriptionActive} = useBusiness();
  const upload = useUpload(photo.id);
  const {deleteRecord, updateRecord} = useRecordWriter();
  const {discardUpload, retryUpload} = useUploadActions();
  const [isEditing, setIsEditing] = useState(false);

  const deletePhoto = async () => {
    const isConfirmed = await confirm({
      title: 'Delete this photo?',
      message: 'It’s removed from the job for everyone.',
      confirmLabel: 'Delete photo',
      isDestructive: true,
    });
    if (isConfirmed && upload) {
      discardUpload(upload);
    } else if (isConfirmed) {
      deleteRecord('photos', photo.id);
    }
  };

  return (
    <Stack>
      {upload?.error && (
        <Notice
          tone="red"
          title="Not uploaded"
          message={getErrorMessage(upload.error)}
          action={{label: 'Retry', onPress: () => retryUpload(upload)}}
        />
      )}
      <View>
        {photo.caption !== '' && (
          <Text variant="largeMedium">{photo.caption}</Text>
        )}
        <AuthorCaption memberId={photo.ownerId} time={photo.takenAt} />
      </View>
      {canDeletePhoto(member, photo) && subscriptionActive && (
        <Columns>
          <Button
            label="Delete"
            icon={Trash}
            variant="danger"
            isCompact
            onPress={deletePhoto}
          />
          {photo.ownerId === member.id && (
            <Button
              label="Caption"
              icon={Pencil}
              variant="outline"
              isCompact
              onPress={() => setIsEditing(true)}
            />
          )}
        </Columns>
      )}
      {isEditing && (
        <TextEntrySheet
          title="Describe this photo"
          submitLabel="Save caption"
          schema={photoSchema}
          name="caption"
          label="Caption"
          initialText={photo.caption}
          onSave={caption => updateRecord('photos', photo.id, {caption})}
          onClosed={() => setIsEditing(false)}
        />
      )}
    </Stack>
  );
};

export default PhotoDetails;
