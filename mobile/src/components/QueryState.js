import { useTranslation } from 'react-i18next';
import { useFormat } from '../i18n/useFormat';
import Button from './Button';
import EmptyState from './EmptyState';
import NotFoundState from './NotFoundState';
import Skeleton from './Skeleton';

/** Renders `children(data)` when `query` has data, even stale, and its status otherwise. */
const QueryState = ({ query, skeletonHeights, children }) => {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const { data, error, refetch } = query;

  if (data === null || error?.code === 'notFound') return <NotFoundState />;
  if (data !== undefined) return children(data);
  if (!error) return <Skeleton heights={skeletonHeights} />;

  const isOffline = error.status === 0;
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t('common.loadFailed')}
      message={isOffline ? t('common.notCached') : formatError(error)}
    >
      <Button icon="refresh" label={t('common.retry')} onPress={() => refetch()} />
    </EmptyState>
  );
};

export default QueryState;
