import { createContext, useContext, useMemo, useSyncExternalStore } from 'react';

export const ServicesContext = createContext(null);
export const AccountContext = createContext(null);
export const PendingLinkContext = createContext(null);

export const useServices = () => useContext(ServicesContext);

export const useApi = () => useServices().api;

export const useDevice = () => useServices().device;

export const useIsOnline = () => {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.isOnline);
};

/** The route of an opened link that is waiting for sign-in, or null. */
export const usePendingRoute = () => {
  const [pendingRoute] = useContext(PendingLinkContext);
  return pendingRoute;
};

/** The signed-in account from `openAccount`. */
export const useAccount = () => useContext(AccountContext);

/** The outbox items of one `kind`, oldest first. */
export const useOutboxItems = (kind) => {
  const { outbox } = useAccount();
  const items = useSyncExternalStore(outbox.subscribe, outbox.listItems);
  return useMemo(() => items.filter((item) => item.kind === kind), [items, kind]);
};

/** One outbox item or undefined. Re-renders only when that item changes. */
export const useOutboxItem = (kind, key) => {
  const { outbox } = useAccount();
  return useSyncExternalStore(outbox.subscribe, () => outbox.findItem(kind, key));
};
