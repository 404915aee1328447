import {Buffer} from 'buffer';
import {Share} from 'react-native';
import FileShare from 'react-native-share';
import type {Sharing} from '../services/interfaces';

export const sharing: Sharing = {
  async shareText(text) {
    await Share.share({message: text});
  },

  async shareFile({fileName, mimeType, content}) {
    const base64Content = Buffer.from(content, 'utf8').toString('base64');
    await FileShare.open({
      // With the singular `url` and `filename`, Android appends a second extension and iOS does not.
      urls: [`data:${mimeType};base64,${base64Content}`],
      // The name becomes a path in the cache directory, where a slash would make the write fail.
      filenames: [fileName.replaceAll('/', '-')],
      type: mimeType,
      // The library's Android file provider exposes only the internal cache directory.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
