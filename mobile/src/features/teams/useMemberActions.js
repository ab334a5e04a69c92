import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount } from '../../services/context';
import { useChangeRole, useLeaveTeam, useRemoveMember } from './queries';

/** The membership changes for `teamId`, each with its confirmation and error handling. */
export const useMemberActions = (teamId) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showError } = useFeedback();
  const ownUserId = useAccount().userId;
  const roleMutation = useChangeRole();
  const removeMutation = useRemoveMember();
  const leaveMutation = useLeaveTeam();

  const confirmChange = (textKey, name) =>
    confirmAction({
      title: t(`teams.${textKey}.title`, { name }),
      message: t(`teams.${textKey}.message`),
      confirmLabel: t(`teams.${textKey}.label`),
      destructive: true,
    });

  return {
    changeRole: async ({ userId }, role) => {
      if (userId === ownUserId && !(await confirmChange('stepDown'))) return;
      roleMutation.mutate({ teamId, userId, role }, { onError: showError });
    },
    removeMember: async ({ userId, displayName }) => {
      if (!(await confirmChange('remove', displayName))) return;
      removeMutation.mutate({ teamId, userId }, { onError: showError });
    },
    leaveTeam: async ({ name }) => {
      if (!(await confirmChange('leave', name))) return;
      leaveMutation.mutate(
        { teamId, userId: ownUserId },
        { onSuccess: () => navigation.popToTop(), onError: showError },
      );
    },
  };
};
