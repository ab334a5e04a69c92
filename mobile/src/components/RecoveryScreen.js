import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../services/context';
import Button from './Button';
import EmptyState from './EmptyState';
import Screen from './Screen';
import ScrollBody from './ScrollBody';

/** Offers a restart with or without the query cache. Neither touches the outbox or the session. */
const RecoveryScreen = ({ onRestart, onClearCache }) => {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  const cacheReset = useMutation({
    mutationFn: onClearCache,
    onSuccess: onRestart,
  });

  return (
    <Screen offlineMessage={t('common.offlineForm')}>
      <ScrollBody>
        <EmptyState
          icon="alert-circle-outline"
          title={t('common.recovery.title')}
          message={t(cacheReset.isError ? 'common.errors.unknown' : 'common.recovery.message')}
        >
          <Button label={t('common.recovery.restart')} onPress={onRestart} />
          <Button
            variant="secondary"
            label={t('common.recovery.reload')}
            busy={cacheReset.isPending}
            // Offline, the cache is the only readable copy and cannot be refetched.
            disabled={!isOnline}
            onPress={() => cacheReset.mutate()}
          />
        </EmptyState>
      </ScrollBody>
    </Screen>
  );
};

export default RecoveryScreen;
