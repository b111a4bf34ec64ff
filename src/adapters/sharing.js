import Clipboard from '@react-native-clipboard/clipboard';
import {saveDocuments} from '@react-native-documents/picker';
import {viewDocument} from '@react-native-documents/viewer';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import {AppError} from '~errors/AppError';
import {ignoreCancellation} from './documentPicker';
import {createNamedCopy} from './fileSystem';

export const sharing = {
  async shareLink({title, message, url}) {
    // Android ignores the `url` option, so the link is part of the text.
    const text = [message, url].filter(Boolean).join('\n');
    await Share.share({title, message: text}, {subject: title});
  },

  async shareFile(file) {
    await FileShare.open({
      url: await createNamedCopy(file),
      type: file.contentType,
      failOnCancel: false,
    });
  },

  /** Resolves to false if the user cancels. */
  async saveFile(file) {
    const [result] = await saveDocuments({
      sourceUris: [await createNamedCopy(file)],
      fileName: file.fileName,
      mimeType: file.contentType,
      copy: true,
    }).catch(ignoreCancellation);
    if (result?.error) {
      throw new AppError('media-unavailable', `save failed: ${result.error}`);
    }
    return Boolean(result);
  },

  async viewFile(file) {
    const uri = await createNamedCopy(file);
    try {
      await viewDocument({uri, mimeType: file.contentType});
    } catch (error) {
      throw new AppError('viewer-unavailable', error.message);
    }
  },

  async copyText(text) {
    Clipboard.setString(text);
  },
};
