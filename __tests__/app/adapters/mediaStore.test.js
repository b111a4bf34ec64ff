import {createMediaStore} from '~services/mediaStore';

const PHOTO = {
  id: 'file-1',
  uri: 'file:///tmp/photo.jpg',
  contentType: 'image/jpeg',
  purpose: 'photo',
  workOrderId: 'order-1',
};

let fileStore;
let mediaStore;

beforeEach(() => {
  const paths = new Set();
  fileStore = {
    getFileUri: async path => (paths.has(path) ? `file:///${path}` : null),
    importFile: async ({path}) => paths.add(path),
    uploadFile: jest.fn(async () => ({status: 200, body: ''})),
    downloadFile: jest.fn(async ({path}) => {
      paths.add(path);
      return {status: 200, body: ''};
    }),
  };
  mediaStore = createMediaStore({
    config: {serverUrl: 'https://crewslip.test'},
    backend: {getIdToken: async () => 'id-token'},
    fileStore,
  });
});

test('uploads with the ID token, content type and scope', async () => {
  await mediaStore.upload(PHOTO);

  expect(fileStore.uploadFile).toHaveBeenCalledWith({
    url: 'https://crewslip.test/media/file-1?purpose=photo&workOrderId=order-1',
    headers: {Authorization: 'Bearer id-token', 'Content-Type': 'image/jpeg'},
    uri: 'file:///tmp/photo.jpg',
  });
});

test('serves an uploaded file without a download', async () => {
  const url = await mediaStore.upload(PHOTO);

  expect(await mediaStore.get(url)).toBe('file:///media/file-1');
  expect(fileStore.downloadFile).not.toHaveBeenCalled();
});

test('serves a cached photo as its thumbnail', async () => {
  await mediaStore.upload(PHOTO);

  expect(await mediaStore.get('/media/file-1.thumbnail')).toBe(
    'file:///media/file-1',
  );
});

test("throws a refusal's code and details", async () => {
  const refusal = {code: 'file-too-large', details: {maxBytes: 8}};
  fileStore.uploadFile.mockResolvedValue({
    status: 413,
    body: JSON.stringify(refusal),
  });

  await expect(mediaStore.upload(PHOTO)).rejects.toMatchObject(refusal);
});

test('shares one download between concurrent gets', async () => {
  await Promise.all([mediaStore.get('/media/a'), mediaStore.get('/media/a')]);

  expect(fileStore.downloadFile).toHaveBeenCalledTimes(1);
});

test('downloads again after a failed download', async () => {
  fileStore.downloadFile.mockResolvedValueOnce({status: 502, body: '<html>'});

  await expect(mediaStore.get('/media/a')).rejects.toMatchObject({
    code: 'media-unavailable',
  });
  expect(await mediaStore.get('/media/a')).toBe('file:///media/a');
});
