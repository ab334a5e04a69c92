import { updateProfile } from '../../api/profile';
import { combineCleanups } from '../../utils/combineCleanups';
import { selectDisplay, selectLanguage } from '../auth/displaySlice';
import { ME_QUERY_KEY } from '../auth/session';

/** Keeps the account's `language`, which the server uses for mail, equal to the app's. */
export const startLanguageSync = ({ api, chat, device, queryClient, store }) => {
  let display = selectDisplay(store.getState());

  const sendLanguage = () => {
    const language = selectLanguage(store.getState(), device.getLocale());
    if (queryClient.getQueryData(ME_QUERY_KEY)?.language === language) return;
    // A failure needs no handling: the next "connect" event retries.
    Promise.allSettled([updateProfile(api, { language })]);
  };

  const handleStateChange = () => {
    if (selectDisplay(store.getState()) === display) return;
    display = selectDisplay(store.getState());
    sendLanguage();
  };

  return combineCleanups([
    chat.subscribe('connect', sendLanguage),
    store.subscribe(handleStateChange),
  ]);
};
