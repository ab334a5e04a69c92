import { useTranslation } from 'react-i18next';
import EmptyState from '../../../components/EmptyState';
import AddTeamButtons from './AddTeamButtons';

const NoTeamState = ({ icon = 'account-group', message }) => {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={icon}
      title={t('teams.empty.title')}
      message={message ?? t('teams.empty.message')}
    >
      <AddTeamButtons createVariant="primary" />
    </EmptyState>
  );
};

export default NoTeamState;
