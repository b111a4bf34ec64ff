import {waitFor} from '@testing-library/react-native';

export async function openDrawerScreen(app, label) {
  await app.press('More');
  await app.press(label);
}

/** Presses a download button. Returns the saved file with its `bytes`. */
export async function pressDownload(app, label) {
  const {sharing, fileStore} = app.device;
  let savedFile;
  sharing.saveFile.mockImplementationOnce(async file => {
    savedFile = {...file, bytes: fileStore.readBytes(file.uri)};
    return true;
  });
  await app.press(label);
  await waitFor(() => expect(savedFile).toBeDefined());
  return savedFile;
}
