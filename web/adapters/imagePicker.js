import {getMaxImageDimension, IMAGE_QUALITY} from '~adapters/imageOptions';
import {AppError} from '~errors/AppError';
import {reportError} from '~errors/reportError';
import {LIGHT_COLORS} from '~theme/colors';
import {showErrorToast} from '~utils/toast';
import {selectFiles} from './selectFiles';

async function decodeImage(file) {
  try {
    return await createImageBitmap(file);
  } catch (error) {
    throw new AppError('invalid-image', `${file.name}: ${error.message}`);
  }
}

async function resizeImage(file, maxDimension) {
  const bitmap = await decodeImage(file);
  const scale = Math.min(
    1,
    maxDimension / Math.max(bitmap.width, bitmap.height),
  );
  const width = Math.ceil(bitmap.width * scale);
  const height = Math.ceil(bitmap.height * scale);

  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // JPEG has no alpha channel, so transparent pixels would become black.
  context.fillStyle = LIGHT_COLORS.paper;
  context.fillRect(0, 0, width, height);
  context.drawImage(bitmap, 0, 0, width, height);
  bitmap.close();

  const blob = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: IMAGE_QUALITY,
  });
  return {
    uri: URL.createObjectURL(blob),
    contentType: blob.type,
    byteLength: blob.size,
  };
}

export const imagePicker = {
  async pickImages({source, maxCount, purpose}) {
    const files = await selectFiles({
      accept: 'image/*',
      multiple: maxCount > 1,
      ...(source === 'camera' && {capture: 'environment'}),
    });
    const images = [];
    // Sequential, because a decoded photo takes tens of megabytes.
    for (const file of files.slice(0, maxCount)) {
      try {
        images.push(await resizeImage(file, getMaxImageDimension(purpose)));
      } catch (error) {
        // One undecodable file must not drop the rest of the selection.
        reportError(error);
        showErrorToast(error);
      }
    }
    return images;
  },
};
