import { useTranslation } from 'react-i18next';
import EmptyState from './EmptyState';

const NotFoundState = () => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="file-remove-outline"
      title={t('common.notFoundTitle')}
      message={t('errors.notFound')}
    />
  );
};

export default NotFoundState;
