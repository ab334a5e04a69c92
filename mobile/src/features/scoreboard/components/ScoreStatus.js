import { getAnnouncement, getLeftSide, getScore } from '@takkyu/core/scoreboard/score.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { formatScore, useMatchLabels } from '../../matches/useMatchLabels';

/** The finished games, in the order of the halves below, and the umpire's call. */
const ScoreStatus = ({ match, board }) => {
  const { t } = useTranslation();
  const { formatSide } = useMatchLabels();
  const { joinParts } = useFormat();
  const { games, points, winner } = getScore(board);
  const announcement = getAnnouncement(board);
  const formatGame = ({ a, b }) =>
    getLeftSide(board) === 'A' ? formatScore(a, b) : formatScore(b, a);
  const statusText = winner
    ? t('scoreboard.winner', { name: formatSide(match, winner) })
    : announcement && t(`scoreboard.announcements.${announcement}`);
  const spokenText = joinParts(formatGame(points), statusText);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenText);
  }, [spokenText]);

  return (
    <Column gap="xs" style={styles.status}>
      <Row wrap gap="xs" style={styles.games}>
        {games.map((game, index) => (
          <Badge key={index} tone="text" label={formatGame(game)} />
        ))}
      </Row>
      {board.rallies.length === 0 ? (
        <AppText variant="detail" color="secondary" centered compact>
          {t('scoreboard.hint')}
        </AppText>
      ) : (
        <AppText variant="heading" color="accentText" centered compact numberOfLines={2}>
          {statusText}
        </AppText>
      )}
    </Column>
  );
};

// The minimum heights keep the halves still while the texts come and go.
const styles = StyleSheet.create({
  status: { minHeight: 56 },
  games: { minHeight: 26, justifyContent: 'center' },
});

export default ScoreStatus;
