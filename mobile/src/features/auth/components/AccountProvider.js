import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { AccountContext, useServices } from '../../../services/context';
import { openAccount } from '../../../services/openAccount';
import { combineCleanups } from '../../../utils/combineCleanups';
import { eraseSession } from '../session';
import { sessionExpired } from '../sessionSlice';

/** Keeps the account of `userId` open while mounted, and ends the session when it expires. */
const AccountProvider = ({ userId, features, children }) => {
  const services = useServices();
  const queryClient = useQueryClient();
  const store = useStore();
  const [account, setAccount] = useState(null);
  const [openError, setOpenError] = useState(null);

  useEffect(() => {
    const { api, chat, tokenStore } = services;
    const accountPromise = openAccount({ ...services, userId, queryClient, store }, features);

    const expireSession = async () => {
      await eraseSession(services, await accountPromise, { keepOutbox: true });
      store.dispatch(sessionExpired());
    };

    // The keychain can lose the token while the settings survive, for example in a restore.
    accountPromise.then(tokenStore.getToken() ? setAccount : expireSession, setOpenError);
    return combineCleanups([
      api.onSessionExpired(expireSession),
      chat.onSessionExpired(expireSession),
      async () => (await accountPromise).close(),
    ]);
  }, [features, queryClient, services, store, userId]);

  if (openError) throw openError;
  return account && <AccountContext value={account}>{children}</AccountContext>;
};

export default AccountProvider;
