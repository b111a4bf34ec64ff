import {stat} from '@dr.pogodin/react-native-fs';
import {pick} from '@react-native-documents/picker';
import {documentPicker} from '~adapters/documentPicker';
import {MAX_CSV_BYTES, MB} from '~domain/limits';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  TemporaryDirectoryPath: '/temporary',
  exists: async () => false,
  readFile: async () => Buffer.from('Name').toString('base64'),
  stat: jest.fn(),
}));
jest.mock('@react-native-documents/picker', () => ({
  keepLocalCopy: async () => [{status: 'success', localUri: 'file:///copy'}],
  pick: jest.fn(),
  types: {},
}));
// Jest does not transform these ES modules.
jest.mock('@exodus/bytes/base64.js', () => ({
  fromBase64: text => Buffer.from(text, 'base64'),
}));
jest.mock('ensure-string', () => ({ensureString: String}));

function pickCsvFile({reportedSize, actualSize}) {
  pick.mockResolvedValue([{name: 'clients.csv', size: reportedSize}]);
  stat.mockResolvedValue({size: actualSize});
  return documentPicker.pickTextFile({maxBytes: MAX_CSV_BYTES});
}

test('reads a file of 5 MB', async () => {
  expect(await pickCsvFile({reportedSize: 5 * MB, actualSize: 5 * MB})).toEqual(
    {name: 'clients.csv', text: 'Name'},
  );
});

test.each([5 * MB + 1, null])(
  'rejects a file above 5 MB whose reported size is %p',
  async reportedSize => {
    await expect(
      pickCsvFile({reportedSize, actualSize: 5 * MB + 1}),
    ).rejects.toMatchObject({
      code: 'file-too-large',
      details: {maxBytes: 5242880},
    });
  },
);
