import {useAdapters} from '~context/AdaptersContext';
import {usePickImages} from '~hooks/media/usePickImages';
import {useAsyncAction} from '~hooks/requests/useAsyncAction';
import {createId} from '~utils/createId';

/**
 * Picks and uploads an image into the `logoUrl` of `form`. `disabledReason` is
 * for the submit button, so that the form is not saved without the new logo.
 */
export function useLogoUpload(form) {
  const {mediaStore} = useAdapters();
  const pickImages = usePickImages();

  const {run, isPending} = useAsyncAction(async () => {
    const [image] = await pickImages({
      source: 'library',
      maxCount: 1,
      purpose: 'logo',
    });
    if (image) {
      const {uri, contentType} = image;
      const logoUrl = await mediaStore.upload({
        id: createId(),
        uri,
        contentType,
        purpose: 'logo',
      });
      form.setValue('logoUrl', logoUrl, {shouldDirty: true});
    }
  });

  return {run, isPending, disabledReason: isPending && 'Adding your logo…'};
}
