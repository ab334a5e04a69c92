import { createBoard, getScore } from '@takkyu/core/scoreboard/score.js';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount } from '../../services/context';
import { teamSelected } from '../matches/matchesSlice';
import {
  boardChanged,
  scoringEnded,
  scoringStarted,
  selectScoredMatch,
} from '../matches/scoredMatchSlice';
import { useMatchLabels } from '../matches/useMatchLabels';

/** The changes to the match on the scoreboard. */
export const useScoring = () => {
  const { t } = useTranslation();
  const { confirmAction } = useFeedback();
  const { formatLineUp } = useMatchLabels();
  const { outbox } = useAccount();
  const store = useStore();
  // Read from the store, because a second tap can arrive before React re-renders.
  const getScoredMatch = () => selectScoredMatch(store.getState());

  /** Asks first, and resolves to true if the match was discarded. */
  const discardMatch = async () => {
    const isConfirmed = await confirmAction({
      title: t('scoreboard.discard.title'),
      message: t('scoreboard.discard.message', { lineUp: formatLineUp(getScoredMatch().match) }),
      confirmLabel: t('common.discard.confirm'),
      destructive: true,
    });
    if (isConfirmed) store.dispatch(scoringEnded());
    return isConfirmed;
  };

  return {
    getScoredMatch,
    discardMatch,
    /** Resolves to false if the user keeps another match on the scoreboard instead. */
    startMatch: async (match, bestOf) => {
      if (getScoredMatch().match && !(await discardMatch())) return false;
      store.dispatch(scoringStarted({ match, board: createBoard(bestOf) }));
      return true;
    },
    updateBoard: (getNextBoard) =>
      store.dispatch(boardChanged(getNextBoard(getScoredMatch().board))),
    saveMatch: async () => {
      const { match, board } = getScoredMatch();
      await outbox.enqueueItem('match', { ...match, games: getScore(board).games });
      store.dispatch(teamSelected(match.teamId));
      store.dispatch(scoringEnded());
    },
  };
};
