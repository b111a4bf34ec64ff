import {showErrorToast} from '~utils/toast';
import {imagePicker} from '../../web/adapters/imagePicker';
import {selectFiles} from '../../web/adapters/selectFiles';

jest.mock('~utils/toast', () => ({showErrorToast: jest.fn()}));
jest.mock('../../web/adapters/selectFiles');

global.createImageBitmap = async ({name}) => {
  if (name === 'corrupt.jpg') {
    throw new Error('The source image could not be decoded.');
  }
  return {width: 40, height: 30, close: jest.fn()};
};
global.OffscreenCanvas = jest.fn(() => ({
  getContext: () => ({fillRect: jest.fn(), drawImage: jest.fn()}),
  convertToBlob: async ({type}) => new Blob(['jpeg'], {type}),
}));

test('returns the decodable files of a selection, and reports an undecodable one', async () => {
  selectFiles.mockResolvedValue(
    ['before.jpg', 'corrupt.jpg', 'after.jpg'].map(name => ({name})),
  );

  const images = await imagePicker.pickImages({
    source: 'library',
    maxCount: 3,
    purpose: 'photo',
  });

  expect(images).toHaveLength(2);
  expect(showErrorToast.mock.calls).toEqual([
    [expect.objectContaining({code: 'invalid-image'})],
  ]);
});
