import Share from 'react-native-share';

/** Opens the system share sheet with `text`. Resolves whether the user shares or cancels. */
export const shareText = async (text) => {
  await Share.open({ message: text, failOnCancel: false });
};
