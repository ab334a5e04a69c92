import { isAdmin } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import SettingsRow from '../../../components/SettingsRow';
import { useProfileLabels } from '../../profile/useProfileLabels';
import MemberList from '../components/MemberList';
import NameMatches from '../components/NameMatches';
import TeamLinks from '../components/TeamLinks';
import { useTeam } from '../queries';
import { useMemberActions } from '../useMemberActions';

const TeamScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const { formatRegion } = useProfileLabels();
  const actions = useMemberActions(teamId);
  const teamQuery = useTeam(teamId);
  const team = teamQuery.data;
  const canManage = isAdmin(team?.role);

  const renderHeader = () => (
    <Column gap="lg">
      {canManage && <NameMatches teamId={teamId} />}
      <TeamLinks teamId={teamId} canManage={canManage} />
      <SectionLabel>{t('teams.memberCount', { count: team.memberCount })}</SectionLabel>
    </Column>
  );

  const renderFooter = () => (
    <>
      <SettingsRow
        destructive
        icon="exit-run"
        title={t('teams.leave.label')}
        subtitle={actions.isLeaving && t('teams.saving')}
        disabled={actions.isLeaving}
        onPress={() => actions.leaveTeam(team)}
      />
      {canManage && (
        <SettingsRow
          destructive
          icon="trash-can-outline"
          title={t('teams.delete.title')}
          onPress={() => navigation.navigate('DeleteTeam', { teamId, name: team.name })}
        />
      )}
    </>
  );

  return (
    <Screen>
      <Header title={team?.name ?? t('teams.team')} subtitle={formatRegion(team?.region)}>
        {canManage && (
          <IconButton
            icon="pencil"
            label={t('teams.edit')}
            onPress={() => navigation.navigate('TeamEditor', { teamId })}
          />
        )}
      </Header>
      {team ? (
        <MemberList team={team} actions={actions} header={renderHeader()} footer={renderFooter()} />
      ) : (
        <ScrollBody>
          <QueryState query={teamQuery} />
        </ScrollBody>
      )}
    </Screen>
  );
};

export default TeamScreen;
