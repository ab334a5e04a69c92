import { useNavigation } from '@react-navigation/native';
import { canDeleteLeague } from '@takkyu/core/leagues/leagues.js';
import { useTranslation } from 'react-i18next';
import DeleteButton from '../../../components/form/DeleteButton';
import { useAccount } from '../../../services/context';
import { useDeleteLeague } from '../queries';

/** Renders nothing unless the user may delete `league`. */
const DeleteLeagueButton = ({ league }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { mutateAsync } = useDeleteLeague();

  if (!canDeleteLeague(league, userId)) return null;
  return (
    <DeleteButton
      label={t('leagues.delete.action')}
      dialog={{
        title: t('leagues.delete.title'),
        message: t('leagues.delete.message'),
        confirmLabel: t('common.delete'),
      }}
      onDelete={() => mutateAsync(league)}
      onDeleted={() => navigation.goBack()}
    />
  );
};

export default DeleteLeagueButton;
