import { useFocusEffect } from '@react-navigation/native';
import { OPPOSITE_SIDES } from '@takkyu/core/matches/players.js';
import { addRally, getScore } from '@takkyu/core/scoreboard/score.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Column from '../../../components/Column';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import { useDevice } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import { selectScoredMatch } from '../../matches/scoredMatchSlice';
import ScoreActions from '../components/ScoreActions';
import ScoreHalves from '../components/ScoreHalves';
import ScoreStatus from '../components/ScoreStatus';
import { useScoring } from '../useScoring';

const swapEnds = (board) => ({ ...board, firstLeftSide: OPPOSITE_SIDES[board.firstLeftSide] });

const Scoreboard = ({ match, board }) => {
  const { t } = useTranslation();
  const { updateBoard, discardMatch } = useScoring();
  const { gameIndex } = getScore(board);

  return (
    <>
      <Header
        title={t('matches.game', { number: gameIndex + 1 })}
        subtitle={t('scoreboard.bestOf', { bestOf: board.bestOf })}
      >
        <IconButton
          icon="swap-horizontal"
          label={t('scoreboard.swapEnds')}
          onPress={() => updateBoard(swapEnds)}
        />
        <IconButton
          icon="trash-can-outline"
          label={t('scoreboard.discard.action')}
          onPress={discardMatch}
        />
      </Header>
      <Column fill gap="sm" style={styles.body}>
        <ScoreStatus match={match} board={board} />
        <ScoreHalves
          match={match}
          board={board}
          onPoint={(side) => updateBoard((current) => addRally(current, side))}
        />
        <ScoreActions match={match} board={board} />
      </Column>
    </>
  );
};

/** Shows the match that `useScoring` started, and closes once it is saved or discarded. */
const ScoreboardScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { match, board } = useSelector(selectScoredMatch);
  useFocusEffect(useDevice().keepScreenAwake);

  useEffect(() => {
    if (!match) navigation.goBack();
  }, [match, navigation]);

  return (
    <Screen offlineMessage={t('matches.offline')}>
      {match && <Scoreboard match={match} board={board} />}
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: { paddingHorizontal: spacing.sm, paddingBottom: spacing.md },
});

export default ScoreboardScreen;
