import { OPPOSITE_SIDES, SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { getLeftSide, getScore, POINT_FIELDS } from '@takkyu/core/scoreboard/score.js';
import { getService } from '@takkyu/core/scoreboard/service.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import ScoreHalf from './ScoreHalf';

/** Both sides of `match`, each at its current end of the table. */
const ScoreHalves = ({ match, board, onPoint }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { points, gamesWon, winner } = getScore(board);
  const { server, receiver } = getService(board, match.format);
  const leftSide = getLeftSide(board);
  const listNames = (side) =>
    match[SIDE_FIELDS[side]].map(({ displayName }) => formatName(displayName));

  const getServiceRole = (side) => {
    const isServer = side === server.side;
    const label = isServer ? t('scoreboard.serve') : t('scoreboard.receive');
    if (match.format === 'singles') return isServer ? { isServer, label } : null;
    return { isServer, label, name: listNames(side)[(isServer ? server : receiver).index] };
  };

  return (
    <Row style={styles.halves}>
      {[leftSide, OPPOSITE_SIDES[leftSide]].map((side) => (
        <ScoreHalf
          key={side}
          names={listNames(side)}
          points={points[POINT_FIELDS[side]]}
          leadingPoints={Math.max(points.a, points.b)}
          gamesWon={gamesWon[side]}
          serviceRole={winner ? null : getServiceRole(side)}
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
