import { Buffer } from 'buffer';
import Share from 'react-native-share';

const RESERVED_FILE_NAME_CHARACTERS = /[\\/:*?"<>|]/g;

/** Opens the system share sheet with `text`. Resolves whether the user shares or cancels. */
export const shareText = async (text) => {
  await Share.open({ message: text, failOnCancel: false });
};

/** Opens the system share sheet with `text` as a UTF-8 file. `fileName` includes the extension. */
export const shareFile = async ({ fileName, mimeType, text }) => {
  await Share.open({
    // With the singular `url` and `filename`, Android appends an extension and iOS does not.
    urls: [`data:${mimeType};base64,${Buffer.from(text, 'utf8').toString('base64')}`],
    filenames: [fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '_')],
    type: mimeType,
    // The library's Android FileProvider does not cover the default, external cache directory.
    useInternalStorage: true,
    failOnCancel: false,
  });
};
