import { OPPOSITE_SIDES, SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { getLeftSide, getScore, POINT_FIELDS } from '@takkyu/core/scoreboard/score.js';
import { getService } from '@takkyu/core/scoreboard/service.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/Row';
import { useMatchLabels } from '../../matches/useMatchLabels';
import ScoreHalf from './ScoreHalf';

/** Both sides of `match`, each at its current end of the table. */
const ScoreHalves = ({ match, board, onPoint }) => {
  const { t } = useTranslation();
  const { listNames } = useMatchLabels();
  const { points, gamesWon, winner } = getScore(board);
  const { server, receiver } = getService(board, match.format);
  const leftSide = getLeftSide(board);
  const listSideNames = (side) => listNames(match[SIDE_FIELDS[side]]);
  const getDoublesName = ({ side, index }) =>
    match.format === 'doubles' ? listSideNames(side)[index] : null;

  const getStatus = (side) => {
    if (side === winner) return { icon: 'trophy', label: t('matches.winner') };
    if (winner) return null;
    if (side === server.side)
      return { icon: 'circle', label: t('scoreboard.serve'), name: getDoublesName(server) };
    if (match.format === 'singles') return null;
    return {
      icon: 'circle-outline',
      label: t('scoreboard.receive'),
      name: getDoublesName(receiver),
    };
  };

  return (
    <Row style={styles.halves}>
      {[leftSide, OPPOSITE_SIDES[leftSide]].map((side) => (
        <ScoreHalf
          key={side}
          names={listSideNames(side)}
          points={points[POINT_FIELDS[side]]}
          leadingPoints={Math.max(points.a, points.b)}
          gamesWon={gamesWon[side]}
          status={getStatus(side)}
          highlighted={side === (winner ?? server.side)}
          onPress={winner ? undefined : () => onPoint(side)}
        />
      ))}
    </Row>
  );
};

const styles = StyleSheet.create({
  halves: { flex: 1 },
});

export default ScoreHalves;
