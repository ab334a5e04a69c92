import { Linking } from 'react-native';

export const links = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,

  /** Calls `listener` with each URL opened while the app runs. Returns the unsubscribe function. */
  subscribe: (listener) => {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
