import { launchImageLibrary } from 'react-native-image-picker';

const MAX_DIMENSION_PIXELS = 1024;

const PICKER_OPTIONS = {
  mediaType: 'photo',
  maxWidth: MAX_DIMENSION_PIXELS,
  maxHeight: MAX_DIMENSION_PIXELS,
  quality: 0.8,
  // Requests JPEG in place of HEIC, which the server cannot decode.
  assetRepresentationMode: 'compatible',
};

/** Opens the system photo picker. `file` in the result is a React Native FormData part. */
export const pickPhoto = async () => {
  const { didCancel, errorCode, assets } = await launchImageLibrary(PICKER_OPTIONS);
  if (didCancel) return { status: 'cancelled' };
  if (errorCode === 'permission') return { status: 'denied' };

  // When iOS cannot download a photo from iCloud, the reply has no errorCode and no fileSize.
  const asset = assets?.[0];
  if (!asset?.fileSize) return { status: 'failed' };

  const { uri, fileName, type } = asset;
  return { status: 'picked', uri, file: { uri, name: fileName, type } };
};
