import { canEditMatch } from '@takkyu/core/matches/matches.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import DeleteButton from '../../../components/form/DeleteButton';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SettingsRow from '../../../components/SettingsRow';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import GameTable from '../components/GameTable';
import LineUp from '../components/LineUp';
import { useMatch } from '../queries';
import { useMatchActions } from '../useMatchActions';

const SKELETON_HEIGHTS = [130, 140];

const MatchDetailScreen = ({ navigation, route }) => {
  const { matchId } = route.params;
  const { t } = useTranslation();
  const { formatDay, formatName, joinParts } = useFormat();
  const { userId } = useAccount();
  const query = useMatch(matchId);
  const match = query.data;
  const { getDeleteDialog, deleteMatch } = useMatchActions(match);
  const canEdit = match && canEditMatch(match, userId);

  return (
    <Screen>
      <Header
        title={match ? t(`matches.formats.${match.format}`) : t('matches.title')}
        subtitle={match && joinParts(formatDay(match.date, 'weekdayMonthDay'), match.teamName)}
      >
        {canEdit && (
          <IconButton
            icon="pencil"
            label={t('matches.editor.editTitle')}
            onPress={() => navigation.navigate('MatchEditor', { matchId })}
          />
        )}
      </Header>
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
          {() => (
            <>
              <LineUp sides={match} games={match.games} />
              <GameTable games={match.games} />
              {match.eventId && (
                <SettingsRow
                  icon="calendar-month"
                  title={match.eventTitle}
                  onPress={() => navigation.navigate('EventDetail', { eventId: match.eventId })}
                />
              )}
              {match.leagueId && (
                <SettingsRow
                  icon="table-large"
                  title={t('leagues.title')}
                  onPress={() =>
                    navigation.navigate('League', { leagueId: match.leagueId }, { pop: true })
                  }
                />
              )}
              <AppText variant="detail" color="secondary" centered>
                {match.teamId
                  ? t('matches.recordedBy', { name: formatName(match.recordedByName) })
                  : t('matches.personalHint')}
              </AppText>
              {canEdit && (
                <DeleteButton
                  label={t('matches.delete.action')}
                  dialog={getDeleteDialog()}
                  onDelete={deleteMatch}
                  onDeleted={() => navigation.goBack()}
                />
              )}
            </>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default MatchDetailScreen;
