import {useAdapters} from '~context/AdaptersContext';
import {useConfirm} from '~context/ConfirmContext';

const SOURCE_NAMES = {camera: 'camera', library: 'photos'};

/**
 * Returns `imagePicker.pickImages`, except that a denied permission offers the
 * system settings and resolves to no images.
 */
export function usePickImages() {
  const {device, imagePicker} = useAdapters();
  const confirm = useConfirm();

  return async function pickImages(options) {
    try {
      return await imagePicker.pickImages(options);
    } catch (error) {
      if (error.code !== 'permission-denied') {
        throw error;
      }
      const sourceName = SOURCE_NAMES[options.source];
      const isConfirmed = await confirm({
        title: `Allow access to your ${sourceName}`,
        message: `Crewslip needs your ${sourceName} to add a picture. Turn on access in Settings, then try again.`,
        confirmLabel: 'Open Settings',
        cancelLabel: 'Not now',
      });
      if (isConfirmed) {
        await device.openSettings();
      }
      return [];
    }
  };
}
