/** Holds the session token in memory and persists it only in the keychain. */
export const createTokenStore = (keychain) => {
  let currentToken = null;
  return {
    getToken: () => currentToken,
    loadToken: async () => {
      currentToken = await keychain.getToken();
    },
    setToken: async (token) => {
      await keychain.setToken(token);
      currentToken = token;
    },
    clearToken: () => {
      currentToken = null;
      return keychain.clearToken();
    },
  };
};
