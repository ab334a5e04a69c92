/** A phone without screens: the app's API client, chat connection, outbox, cache and sync. */
import { environmentManager, InfiniteQueryObserver, QueryObserver } from '@tanstack/react-query';
import { createFakeStorage } from '../fakes/storage.js';
import { importAppModule } from './appModules.js';

const { createApiClient } = await importAppModule('api/client');
const { putAnswer } = await importAppModule('api/events');
const { getExpenseQuery } = await importAppModule('features/fees/queries');
const { getMatchesQuery } = await importAppModule('features/matches/queries');
const { createMatchSender } = await importAppModule('features/matches/matchSender');
const messageSync = await importAppModule('features/messages/messageSync');
const { getThreadQuery } = await importAppModule('features/messages/queries');
const { getEventQuery } = await importAppModule('features/schedule/queries');
const { createChatConnection } = await importAppModule('services/chatConnection');
const { openOutbox } = await importAppModule('services/outbox/outbox');
const { createQueryClient } = await importAppModule('services/queryClient');
const { scopeStorage } = await importAppModule('services/scopeStorage');
const { startSync } = await importAppModule('services/sync');

// Without a window, React Query assumes server rendering and disables its refetch timers.
environmentManager.setIsServer(() => false);

// The device stays online, so only the socket and the outbox's retries can trigger a recovery.
const network = { isOnline: () => true, checkReachability: () => {}, subscribe: () => () => {} };

// The app's answer sender is in a module that imports components, which Node cannot load.
const createAnswerSender = ({ api }) => ({
  getKey: ({ eventId }) => eventId,
  getGroupKey: ({ eventId }) => eventId,
  send: (payload, stamp) => putAnswer(api, payload, stamp),
});

/** Starts the client of `user`, which observes its thread with `partner` and the data of `club`. */
export const startClient = async ({ serverUrl, club, user, partner }) => {
  const tokenStore = { getToken: () => user.token };
  const api = createApiClient({ serverUrl, tokenStore, network });
  const chat = createChatConnection({ serverUrl, tokenStore });
  const queryClient = createQueryClient(network);
  const context = { api, chat, network, queryClient, userId: user.id };
  const outbox = await openOutbox({
    storage: scopeStorage(createFakeStorage(), 'outbox/'),
    senders: {
      message: messageSync.createMessageSender(context),
      answer: createAnswerSender(context),
      match: createMatchSender(context),
    },
  });

  const observers = {
    thread: new QueryObserver(queryClient, getThreadQuery(api, queryClient, partner.id)),
    event: new QueryObserver(queryClient, getEventQuery(api, club.event.id)),
    expense: new QueryObserver(queryClient, getExpenseQuery(api, club.event.expenseId)),
    matches: new InfiniteQueryObserver(queryClient, getMatchesQuery(api, club.team.id)),
  };
  for (const observer of Object.values(observers)) observer.subscribe(() => {});

  let isConnected = false;
  chat.subscribe('connect', () => (isConnected = true));
  chat.subscribe('disconnect', () => (isConnected = false));
  messageSync.startMessageSync({ ...context, outbox });
  startSync({ ...context, outbox });

  return {
    club,
    user,
    partner,
    api,
    outbox,
    isConnected: () => isConnected,
    getCachedData: (name) => observers[name].getCurrentResult().data,
    stop: () => {
      chat.disconnect();
      for (const observer of Object.values(observers)) observer.destroy();
      return outbox.close();
    },
  };
};
