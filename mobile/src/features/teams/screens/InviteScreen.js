import { INVITE_DAYS, spellInviteCode } from '@takkyu/core/teams/invites.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useClock } from '../../../utils/useClock';
import InviteCard from '../components/InviteCard';
import { useCreateInvite, useRevokeInvite, useTeam } from '../queries';

const InviteScreen = ({ route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const { confirmAction, showError } = useFeedback();
  const teamQuery = useTeam(teamId);
  const createInvite = useCreateInvite();
  const revokeInvite = useRevokeInvite();
  // The server omits an expired code, but the cache can be older than the expiry.
  const hasValidCode = useClock((now) => Date.parse(teamQuery.data?.inviteExpiresAt) > now);

  const runMutation = (mutation) => mutation.mutateAsync(teamId).catch(showError);

  const replaceCode = async ({ inviteCode }, mutation, confirmLabel) => {
    const isConfirmed = await confirmAction({
      title: t('teams.invite.revokeTitle'),
      message: t('teams.invite.revokeMessage', { code: spellInviteCode(inviteCode) }),
      confirmLabel,
      destructive: true,
    });
    if (isConfirmed) runMutation(mutation);
  };

  const renderInvite = (team) => (
    <>
      <InviteCard team={team} />
      <Button
        variant="secondary"
        label={t('teams.invite.renew')}
        busy={createInvite.isPending}
        onPress={() => replaceCode(team, createInvite, t('teams.invite.renew'))}
      />
      <Button
        variant="dangerText"
        label={t('teams.invite.revoke')}
        busy={revokeInvite.isPending}
        onPress={() => replaceCode(team, revokeInvite, t('teams.invite.revoke'))}
      />
    </>
  );

  const renderNoInvite = () => (
    <EmptyState
      icon="account-plus-outline"
      title={t('teams.invite.emptyTitle')}
      message={t('teams.invite.emptyMessage', { days: INVITE_DAYS })}
    >
      <Button
        label={t('teams.invite.create')}
        busy={createInvite.isPending}
        onPress={() => runMutation(createInvite)}
      />
    </EmptyState>
  );

  return (
    <Screen>
      <Header title={t('teams.invite.title')} subtitle={teamQuery.data?.name} />
      <ScrollBody onRefresh={teamQuery.refetch}>
        <QueryState query={teamQuery}>
          {(team) => (hasValidCode ? renderInvite(team) : renderNoInvite())}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default InviteScreen;
