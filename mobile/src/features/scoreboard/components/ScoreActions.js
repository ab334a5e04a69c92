import { getScore, undoRally } from '@takkyu/core/scoreboard/score.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import { useFeedback } from '../../../components/FeedbackProvider';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme/theme';
import { sizes } from '../../../theme/tokens';
import { useScoring } from '../useScoring';
import FirstServerSheet from './FirstServerSheet';

/** The buttons beneath the halves. They stay on one line, so that the halves keep their size. */
const ScoreActions = ({ match, board }) => {
  const { t } = useTranslation();
  const { showError } = useFeedback();
  const { hasLargeText } = useTheme();
  const { updateBoard, saveMatch } = useScoring();
  const [isChoosingServer, setIsChoosingServer] = useState(false);
  const { gameIndex, points, winner } = getScore(board);
  const canChooseServer =
    points.a + points.b === 0 && (gameIndex === 0 || match.format === 'doubles');

  const undoProps = {
    icon: 'undo',
    label: t('scoreboard.undo'),
    onPress: () => updateBoard(undoRally),
  };
  const undoButton =
    hasLargeText && (canChooseServer || winner) ? (
      <IconButton {...undoProps} color="accentText" size={sizes.button} />
    ) : (
      <Button {...undoProps} variant="secondary" style={styles.button} />
    );

  return (
    <Row>
      {board.rallies.length > 0 && undoButton}
      {canChooseServer && (
        <Button
          variant="secondary"
          label={t('scoreboard.chooseServer')}
          onPress={() => setIsChoosingServer(true)}
          style={styles.button}
        />
      )}
      {winner && (
        <Button
          label={t('scoreboard.save')}
          onPress={() => saveMatch().catch(showError)}
          style={styles.button}
        />
      )}
      {isChoosingServer && (
        <FirstServerSheet
          match={match}
          board={board}
          onUpdate={updateBoard}
          onClose={() => setIsChoosingServer(false)}
        />
      )}
    </Row>
  );
};

const styles = StyleSheet.create({
  button: { flexGrow: 1, flexShrink: 1 },
});

export default ScoreActions;
