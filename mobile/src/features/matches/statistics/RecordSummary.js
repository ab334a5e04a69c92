import { getSampleSize } from '@takkyu/core/matches/splits.js';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Divider from '../../../components/Divider';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import StatRow from '../../../components/StatRow';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';
import { useProfileLabels } from '../../profile/useProfileLabels';
import PlayerFigureRow from '../components/PlayerFigureRow';
import { formatDifference, formatWinRate } from '../figures';
import { useMatchLabels } from '../useMatchLabels';

const RecordSummary = ({ record }) => {
  const { t } = useTranslation();
  const { formatWinsAndLosses } = useMatchLabels();
  const { formatPlayStyle } = useProfileLabels();
  const styles = useStyles();
  const { player, recentForm } = record;
  const outcomes = recentForm.map(({ isWin }) => (isWin ? t('matches.won') : t('matches.lost')));
  const stats = [
    { label: t('records.matchCount'), value: getSampleSize(record) },
    { label: t('records.winRate'), value: formatWinRate(record), color: 'accentText' },
    { label: t('records.gameDifference'), value: formatDifference(record.gameDifference) },
  ];

  return (
    <Card>
      <PlayerFigureRow
        player={player}
        figure={formatWinsAndLosses(record)}
        figureColor="text"
        details={[formatPlayStyle(player.playStyle)]}
      />
      <Divider />
      <StatRow stats={stats} />
      <Divider />
      <SectionLabel>{t('records.recentForm')}</SectionLabel>
      <Row gap="xs" accessible role="img" aria-label={outcomes.join(t('common.listSeparator'))}>
        {recentForm.map(({ matchId, isWin }) => (
          <View key={matchId} style={styles.outcome}>
            <AppText variant="label" color={isWin ? 'good' : 'bad'} centered scaling="compact">
              {isWin ? t('records.winMark') : t('records.lossMark')}
            </AppText>
          </View>
        ))}
      </Row>
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  outcome: {
    flex: 1,
    maxWidth: 34,
    paddingVertical: spacing.xs,
    borderRadius: radii.xs,
    backgroundColor: colors.raised,
  },
}));

export default RecordSummary;
