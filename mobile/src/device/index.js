import { setAppearance } from './appearance';
import { reportError } from './crashReporting';
import { getDateTimePicker } from './dateTimePicker';
import { keepScreenAwake } from './keepAwake';
import { createKeychain } from './keychain';
import { links } from './links';
import { getLocale } from './locale';
import { pickPhoto } from './photoPicker';
import { createPushGateway } from './pushGateway';
import { shareFile, shareText } from './share';

/** Builds the adapters over the phone's native modules. `storage` is an AsyncStorage instance. */
export const createPhoneDevice = ({ storage }) => ({
  keychain: createKeychain(storage),
  pickPhoto,
  dateTimePicker: getDateTimePicker(),
  shareText,
  shareFile,
  pushGateway: createPushGateway({ storage, reportError }),
  reportError,
  getLocale,
  setAppearance,
  keepScreenAwake,
  links,
});
