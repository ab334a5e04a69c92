import { useNavigation } from '@react-navigation/native';
import { isLeagueFinished } from '@takkyu/core/leagues/leagues.js';
import { listStandings } from '@takkyu/core/leagues/standings.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import { useMatchLabels } from '../../matches/useMatchLabels';
import { useWithQueuedResults } from '../queuedResults';
import { useLeagueLabels } from '../useLeagueLabels';

const LeagueCard = ({ league: storedLeague }) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const league = useWithQueuedResults(storedLeague);
  const { title, subtitle, progress, getPlayerName } = useLeagueLabels(league);
  const { listNames } = useMatchLabels();
  const isFinished = isLeagueFinished(league);
  const winnerNames = listStandings(league)
    .filter(({ rank }) => rank === 1)
    .map(({ playerIndex }) => getPlayerName(playerIndex));

  return (
    <Card onPress={() => navigate('League', { leagueId: league.id })}>
      <AppText variant="caption" color="secondary" numberOfLines={1}>
        {subtitle}
      </AppText>
      <Row spread wrap gap="xs">
        <AppText variant="heading">{title}</AppText>
        <Badge
          tone={isFinished ? 'good' : 'accentText'}
          label={isFinished ? t('leagues.finished') : progress}
        />
      </Row>
      {isFinished && (
        <Row gap="xs">
          <Icon name="trophy" size={18} color="accentText" />
          <AppText variant="strong" color="accentText">
            {t('leagues.winner', { names: winnerNames.join(t('common.listSeparator')) })}
          </AppText>
        </Row>
      )}
      <PhraseRow
        phrases={listNames(league.players)}
        separator={t('common.listSeparator')}
        variant="detail"
        color="secondary"
        numberOfLines={1}
      />
    </Card>
  );
};

export default LeagueCard;
