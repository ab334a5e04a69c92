import { useFocusEffect } from '@react-navigation/native';
import { OPPOSITE_SIDES } from '@takkyu/core/matches/players.js';
import { addRally, getScore, undoRally } from '@takkyu/core/scoreboard/score.js';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import Screen from '../../../components/Screen';
import { useDevice } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import { selectScoredMatch } from '../../matches/scoredMatchSlice';
import OpeningChoices from '../components/OpeningChoices';
import ScoreHalves from '../components/ScoreHalves';
import ScoreStatus from '../components/ScoreStatus';
import { useScoring } from '../useScoring';

const swapEnds = (board) => ({ ...board, firstLeftSide: OPPOSITE_SIDES[board.firstLeftSide] });

const Scoreboard = ({ match, board }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { updateBoard, saveMatch, discardMatch } = useScoring();
  const { gameIndex, points, winner } = getScore(board);
  const hasOpeningChoice =
    points.a + points.b === 0 && (gameIndex === 0 || match.format === 'doubles');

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
        <Row style={styles.actions}>
          {board.rallies.length > 0 && (
            <Column fill>
              <Button
                variant="secondary"
                icon="undo"
                label={t('scoreboard.undo')}
                onPress={() => updateBoard(undoRally)}
              />
            </Column>
          )}
          {hasOpeningChoice && (
            <OpeningChoices match={match} board={board} onUpdate={updateBoard} />
          )}
          {winner && (
            <Column fill>
              <Button label={t('scoreboard.save')} onPress={() => saveMatch().catch(showError)} />
            </Column>
          )}
        </Row>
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
  actions: { alignItems: 'flex-end' },
});

export default ScoreboardScreen;
