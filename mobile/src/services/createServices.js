import { createApiClient } from '../api/client';
import { createChatConnection } from './chatConnection';
import { createNetworkMonitor } from './networkMonitor';
import { createTokenStore } from './tokenStore';

/**
 * Builds the `services` prop of App for the server at `serverUrl`.
 * `operator` is `{name?, contact?}`, for the legal pages.
 */
export const createServices = ({ serverUrl, operator = {}, storage, device }) => {
  if (!/^https?:\/\/[^/]/.test(serverUrl)) {
    throw new Error(`SERVER_URL in mobile/.env must be an http(s) URL, but is "${serverUrl}".`);
  }
  const baseUrl = serverUrl.replace(/\/$/, '');
  const tokenStore = createTokenStore(device.keychain);
  const network = createNetworkMonitor(baseUrl);
  return {
    api: createApiClient({ serverUrl: baseUrl, tokenStore, network }),
    chat: createChatConnection({ serverUrl: baseUrl, tokenStore }),
    device,
    network,
    operator,
    storage,
    tokenStore,
  };
};
