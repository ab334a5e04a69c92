import { useNavigation } from '@react-navigation/native';
import { canDeleteLeague } from '@takkyu/core/leagues/leagues.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import { useAccount } from '../../../services/context';
import { useDeleteLeague } from '../queries';

/** Renders nothing unless the user may delete `league`. */
const DeleteLeagueButton = ({ league }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { confirmAction, showError } = useFeedback();
  const { mutate, isPending } = useDeleteLeague();

  const confirmAndDelete = async () => {
    const isConfirmed = await confirmAction({
      title: t('leagues.delete.title'),
      message: t('leagues.delete.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (isConfirmed) mutate(league, { onSuccess: () => navigation.goBack(), onError: showError });
  };

  if (!canDeleteLeague(league, userId)) return null;
  return (
    <Button
      variant="dangerText"
      icon="trash-can-outline"
      label={t('leagues.delete.action')}
      busy={isPending}
      onPress={confirmAndDelete}
    />
  );
};

export default DeleteLeagueButton;
