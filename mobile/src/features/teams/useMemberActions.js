import { useNavigation } from '@react-navigation/native';
import { assertAnotherAdmin, isAdmin } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount } from '../../services/context';
import { useChangeRole, useLeaveTeam, useMembers, useRemoveMember } from './queries';

/** The membership changes for `teamId`, each with its confirmation and its result as a toast. */
export const useMemberActions = (teamId) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirmAction, showError, showToast } = useFeedback();
  const ownUserId = useAccount().userId;
  const members = useMembers(teamId).data;
  const roleMutation = useChangeRole();
  const removeMutation = useRemoveMember();
  const leaveMutation = useLeaveTeam();
  const pendingMutation = [roleMutation, removeMutation].find(({ isPending }) => isPending);

  const confirmChange = (textKey, { name, destructive = true }) =>
    confirmAction({
      title: t(`teams.${textKey}.title`, { name }),
      message: t(`teams.${textKey}.message`),
      confirmLabel: t(`teams.${textKey}.label`),
      destructive,
    });

  // The last admin is refused before the question, not after it.
  const confirmOwnChange = (textKey, name) => {
    if (members) assertAnotherAdmin(members, ownUserId);
    return confirmChange(textKey, { name });
  };

  const confirmRole = ({ userId, displayName: name }, role) => {
    if (userId === ownUserId) return confirmOwnChange('stepDown');
    return isAdmin(role) ? confirmChange('promote', { name, destructive: false }) : true;
  };

  const changeRole = async (member, role) => {
    if (!(await confirmRole(member, role))) return;
    await roleMutation.mutateAsync({ teamId, userId: member.userId, role });
    showToast(t('teams.roleChanged', { name: member.displayName, role: t(`teams.roles.${role}`) }));
  };

  const removeMember = async ({ userId, displayName: name }) => {
    if (!(await confirmChange('remove', { name }))) return;
    await removeMutation.mutateAsync({ teamId, userId });
    showToast(t('teams.remove.done', { name }));
  };

  const leaveTeam = async ({ name }) => {
    if (!(await confirmOwnChange('leave', name))) return;
    // React Query skips this onSuccess if the screen has closed in the meantime.
    const onSuccess = () => navigation.popToTop();
    await leaveMutation.mutateAsync({ teamId, userId: ownUserId }, { onSuccess });
    showToast(t('teams.leave.done', { name }));
  };

  return {
    pendingUserId: pendingMutation?.variables.userId,
    isLeaving: leaveMutation.isPending,
    changeRole: (member, role) => changeRole(member, role).catch(showError),
    removeMember: (member) => removeMember(member).catch(showError),
    leaveTeam: (team) => leaveTeam(team).catch(showError),
  };
};
