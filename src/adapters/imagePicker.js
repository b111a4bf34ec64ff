import {Platform} from 'react-native';
import {launchCamera, launchImageLibrary} from 'react-native-image-picker';
import {PERMISSIONS, request, RESULTS} from 'react-native-permissions';
import {AppError} from '~errors/AppError';
import {getMaxImageDimension, IMAGE_QUALITY} from './imageOptions';

// Android's photo picker throws on a higher selectionLimit.
const MAX_SELECTION_COUNT = 100;

const ERROR_CODES = {
  camera_unavailable: 'camera-unavailable',
  permission: 'permission-denied',
  others: 'media-unavailable',
};

/**
 * On iOS the picker shows a black preview instead of reporting a denial.
 * Android's camera app and both photo pickers need no permission.
 */
async function assertCameraPermission() {
  if (
    Platform.OS === 'ios' &&
    (await request(PERMISSIONS.IOS.CAMERA)) === RESULTS.BLOCKED
  ) {
    throw new AppError('permission-denied', 'camera permission is blocked');
  }
}

async function launchPicker(source, options) {
  if (source === 'library') {
    return launchImageLibrary(options);
  }
  await assertCameraPermission();
  return launchCamera(options);
}

export const imagePicker = {
  async pickImages({source, maxCount, purpose}) {
    const maxDimension = getMaxImageDimension(purpose);
    const {
      assets = [],
      errorCode,
      errorMessage,
    } = await launchPicker(source, {
      mediaType: 'photo',
      selectionLimit: Math.min(maxCount, MAX_SELECTION_COUNT),
      maxWidth: maxDimension,
      maxHeight: maxDimension,
      quality: IMAGE_QUALITY,
      // Converts HEIC to JPEG.
      assetRepresentationMode: 'compatible',
    });
    if (errorCode) {
      throw new AppError(
        ERROR_CODES[errorCode],
        `image picker failed for source ${source}: ${errorMessage ?? errorCode}`,
      );
    }
    // Android's fallback picker ignores selectionLimit.
    return assets.slice(0, maxCount).map(({uri, type, fileSize}) => ({
      uri,
      // On iOS the library derives `type` from the file extension.
      contentType: type === 'image/jpg' ? 'image/jpeg' : type,
      byteLength: fileSize,
    }));
  },
};
