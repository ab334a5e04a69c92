import { useNavigation } from '@react-navigation/native';
import { isLeagueFinished } from '@takkyu/core/leagues/leagues.js';
import { listStandings } from '@takkyu/core/leagues/standings.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { useWithQueuedResults } from '../queuedResults';
import { useLeagueLabels } from '../useLeagueLabels';

const LeagueCard = ({ league: storedLeague }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const league = useWithQueuedResults(storedLeague);
  const { title, subtitle, progress, getPlayerName } = useLeagueLabels(league);
  const isFinished = isLeagueFinished(league);
  const formatNames = (playerIndexes) =>
    playerIndexes.map(getPlayerName).join(t('common.listSeparator'));
  const winnerIndexes = listStandings(league)
    .filter(({ rank }) => rank === 1)
    .map(({ playerIndex }) => playerIndex);

  return (
    <Card onPress={() => navigate('League', { leagueId: league.id })}>
      <Row spread>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {subtitle}
        </AppText>
        <Badge
          tone={isFinished ? 'good' : 'accentText'}
          label={isFinished ? t('leagues.finished') : progress}
        />
      </Row>
      <AppText variant="heading">{title}</AppText>
      {isFinished && (
        <Row gap="xs">
          <Icon name="trophy" size={18} color="accentText" />
          <AppText variant="strong" color="accentText">
            {t('leagues.winner', { names: formatNames(winnerIndexes) })}
          </AppText>
        </Row>
      )}
      <AppText variant="detail" color="secondary">
        {formatNames(Array.from(league.players.keys()))}
      </AppText>
    </Card>
  );
};

export default LeagueCard;
