import { isLeagueFinished } from '@takkyu/core/leagues/leagues.js';
import { listStandings } from '@takkyu/core/leagues/standings.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import PlayerAvatar from '../../matches/components/PlayerAvatar';
import { useMatchLabels } from '../../matches/useMatchLabels';
import { useLeagueLabels } from '../useLeagueLabels';

const Standings = ({ league }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  const { formatWinsAndLosses } = useMatchLabels();
  const { getPlayerName, formatTieBreak } = useLeagueLabels(league);

  return (
    <Column gap="sm">
      <SectionLabel>
        {isLeagueFinished(league) ? t('leagues.finalStandings') : t('leagues.standings')}
      </SectionLabel>
      {listStandings(league).map(({ playerIndex, rank, points, tieBreak, ...totals }) => (
        <Card
          key={playerIndex}
          accessible
          highlighted={league.players[playerIndex].userId === userId}
          style={styles.card}
        >
          <Row>
            <AppText
              variant="strong"
              color="secondary"
              centered
              scaling="compact"
              style={styles.rank}
            >
              {rank}
            </AppText>
            <PlayerAvatar player={league.players[playerIndex]} />
            <Column fill>
              <AppText variant="strong" numberOfLines={2}>
                {getPlayerName(playerIndex)}
              </AppText>
              <AppText variant="caption" color="secondary">
                {formatWinsAndLosses(totals)}
              </AppText>
              {tieBreak && (
                <AppText variant="caption" color="info">
                  {formatTieBreak(tieBreak)}
                </AppText>
              )}
            </Column>
            <AppText variant="heading" color="accentText">
              {t('leagues.points', { count: points })}
            </AppText>
          </Row>
        </Card>
      ))}
      <AppText variant="caption" color="secondary">
        {t('leagues.pointsHint')}
      </AppText>
    </Column>
  );
};

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.sm },
  rank: { minWidth: 24 },
});

export default Standings;
