import {fireEvent, waitFor} from '@testing-library/react-native';
import {launchAppAs, server} from './app';
import {getTestRecord} from './server';
import {createTestSignature} from './signatures';
import {createPickedImage, createTestJpeg} from './workOrders';

export async function pressControls(app, controlNames) {
  for (const name of controlNames) {
    await app.press(name);
  }
}

/** Launches the app as `user`, presses `controlNames` in order and returns the app. */
export async function launchAndPress(user, controlNames) {
  const app = await launchAppAs(user);
  await pressControls(app, controlNames);
  return app;
}

export async function drawSignature(app) {
  const signature = await createTestSignature();
  fireEvent(app.getByTestId('SignaturePad'), 'change', signature);
}

/** Makes the image picker return `photoCount` JPEG files. */
export async function mockPickedPhotos({device}, photoCount = 1) {
  const jpeg = await createTestJpeg();
  device.imagePicker.pickImages.mockResolvedValue(
    Array.from({length: photoCount}, () => createPickedImage(device, jpeg)),
  );
}

/** Returns every value in the device's storage as one string. */
export function getStoredText({device}) {
  return [...device.storage.values.values()].join();
}

/** Waits until the server's record matches `expectedFields`. */
export function waitForRecord(table, recordId, expectedFields) {
  return waitFor(async () =>
    expect(await getTestRecord(server, table, recordId)).toMatchObject(
      expectedFields,
    ),
  );
}
