import { isLeagueFinished } from '@takkyu/core/leagues/leagues.js';
import { listStandings } from '@takkyu/core/leagues/standings.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import SectionLabel from '../../../components/SectionLabel';
import RankCard from '../../matches/components/RankCard';
import { useMatchLabels } from '../../matches/useMatchLabels';
import { useLeagueLabels } from '../useLeagueLabels';

const Standings = ({ league }) => {
  const { t } = useTranslation();
  const { formatWinsAndLosses } = useMatchLabels();
  const { formatTieBreak } = useLeagueLabels(league);

  return (
    <Column gap="sm">
      <SectionLabel>
        {isLeagueFinished(league) ? t('leagues.finalStandings') : t('leagues.standings')}
      </SectionLabel>
      {listStandings(league).map(({ playerIndex, rank, points, tieBreak, ...totals }) => (
        <RankCard
          key={playerIndex}
          rank={rank}
          player={league.players[playerIndex]}
          figure={t('leagues.points', { count: points })}
          details={[formatWinsAndLosses(totals)]}
          note={tieBreak && formatTieBreak(tieBreak)}
        />
      ))}
      <AppText variant="caption" color="secondary">
        {t('leagues.pointsHint')}
      </AppText>
    </Column>
  );
};

export default Standings;
