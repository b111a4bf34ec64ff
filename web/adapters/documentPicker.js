import {ensureString} from 'ensure-string';
import {AppError} from '~errors/AppError';
import {selectFiles} from './selectFiles';

export const documentPicker = {
  async pickTextFile({maxBytes}) {
    const [file] = await selectFiles({accept: '.csv,.txt'});
    if (!file) {
      return null;
    }
    if (file.size > maxBytes) {
      throw new AppError(
        'file-too-large',
        `file.size ${file.size} exceeds ${maxBytes}`,
        {maxBytes},
      );
    }
    return {name: file.name, text: ensureString(await file.arrayBuffer())};
  },
};
