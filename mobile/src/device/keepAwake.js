import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';

/** Stops the screen from sleeping until the returned function is called. */
export const keepScreenAwake = () => {
  activateKeepAwake();
  return deactivateKeepAwake;
};
