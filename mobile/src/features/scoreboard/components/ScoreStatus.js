import { getAnnouncement, getLeftSide, getScore } from '@takkyu/core/scoreboard/score.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import { useFormat } from '../../../i18n/useFormat';
import { formatScore } from '../../matches/figures';
import { useMatchLabels } from '../../matches/useMatchLabels';
import GameStrip from './GameStrip';

/** The finished games, in the order of the halves below, and the umpire's call. */
const ScoreStatus = ({ match, board }) => {
  const { t } = useTranslation();
  const { formatSide } = useMatchLabels();
  const { joinParts } = useFormat();
  const { games, gameIndex, points, winner } = getScore(board);
  const announcement = getAnnouncement(board);
  const formatGame = ({ a, b }) =>
    getLeftSide(board) === 'A' ? formatScore(a, b) : formatScore(b, a);
  const statusText = winner
    ? t('scoreboard.matchOver')
    : announcement && t(`scoreboard.announcements.${announcement}`);
  const spokenText = joinParts(
    formatGame(points),
    statusText,
    winner && t('scoreboard.winner', { name: formatSide(match, winner) }),
  );

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(spokenText);
  }, [spokenText]);

  return (
    <>
      {board.bestOf > 1 && (
        <GameStrip bestOf={board.bestOf} scores={games.map(formatGame)} currentIndex={gameIndex} />
      )}
      <Column style={styles.status}>
        {statusText ? (
          <AppText variant="heading" color="accentText" centered scaling="compact">
            {statusText}
          </AppText>
        ) : (
          <AppText variant="detail" color="secondary" centered scaling="compact">
            {t('scoreboard.hint')}
          </AppText>
        )}
      </Column>
    </>
  );
};

const styles = StyleSheet.create({
  // minHeight keeps the halves in position when an announcement replaces the hint.
  status: { minHeight: 33, justifyContent: 'center' },
});

export default ScoreStatus;
