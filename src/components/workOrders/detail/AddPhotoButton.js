import Camera from 'lucide-react-native/icons/camera';
import {useState} from 'react';
import {ActivityIndicator} from 'react-native';
import {Icon, Pressable, Text} from '~components/common';
import PhotoSourceSheet from '~components/photos/PhotoSourceSheet';
import {useSubscriptionGuard} from '~context/SubscriptionGuardContext';
import {reportError} from '~errors/reportError';
import {usePickImages} from '~hooks/media/usePickImages';
import {useUploadActions} from '~hooks/media/useUploads';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {useGetNow} from '~hooks/store/useTime';
import {createThemedStyles, MAX_BAR_FONT_SCALE, RADII, SPACING} from '~theme';
import {showErrorToast} from '~utils/toast';

const AddPhotoButton = ({workOrderId, maxCount}) => {
  const styles = useStyles();
  const getNow = useGetNow();
  const pickImages = usePickImages();
  const requireSubscription = useSubscriptionGuard();
  const {enqueueUpload} = useUploadActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const {run: addPhotos, isPending} = useAsyncAction(async source => {
    const purpose = 'photo';
    for (const image of await pickImages({source, maxCount, purpose})) {
      const fields = {workOrderId, caption: '', takenAt: getNow()};
      // One unusable image must not drop the rest of the selection.
      await enqueueUpload({image, purpose, workOrderId, fields}).catch(
        error => {
          reportError(error);
          showErrorToast(error);
        },
      );
    }
  });

  return (
    <>
      <Pressable
        aria-label="Add photo"
        aria-busy={isPending}
        disabled={isPending}
        style={styles.button}
        onPress={() => requireSubscription(() => setIsSheetOpen(true))}>
        {isPending ? <ActivityIndicator aria-hidden /> : <Icon icon={Camera} />}
        <Text
          variant="smallMedium"
          align="center"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          Add photo
        </Text>
      </Pressable>
      <PhotoSourceSheet
        isVisible={isSheetOpen}
        onSelect={addPhotos}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
};

const useStyles = createThemedStyles(colors => ({
  button: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputOutline,
    borderRadius: RADII.button,
  },
}));

export default AddPhotoButton;
