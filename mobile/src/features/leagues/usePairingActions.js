import { useNavigation } from '@react-navigation/native';
import { canDeleteForfeit, getPairingMatch } from '@takkyu/core/leagues/leagues.js';
import { findResult } from '@takkyu/core/leagues/results.js';
import { useTranslation } from 'react-i18next';
import { useFeedback } from '../../components/FeedbackProvider';
import { useAccount } from '../../services/context';
import { createId } from '../../utils/ids';
import { useToday } from '../../utils/useClock';
import { useScoring } from '../scoreboard/useScoring';
import { useDeleteForfeit } from './queries';
import { useLeagueLabels } from './useLeagueLabels';

/** The ways to record and to open a result of `league`. */
export const usePairingActions = (league) => {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { confirmAction, showError, showToast } = useFeedback();
  const { outbox, userId } = useAccount();
  const { getScoredMatch, startMatch } = useScoring();
  const { getPlayerName } = useLeagueLabels(league);
  const deleteMutation = useDeleteForfeit();
  const today = useToday();
  const leagueId = league.id;

  // A league without an event may run over several days.
  const buildPreset = (pairing) => ({
    ...getPairingMatch(league, pairing),
    ...pairing,
    leagueId,
    eventTitle: league.eventTitle,
    date: league.eventId ? league.date : today,
  });

  const openScoreboard = async (pairing) => {
    const { match } = getScoredMatch();
    const isStarted = match?.leagueId === leagueId && findResult([match], pairing);
    if (
      isStarted ||
      (await startMatch({ ...buildPreset(pairing), id: createId() }, league.bestOf))
    ) {
      navigate('Scoreboard');
    }
  };

  const offerForfeitRemoval = async (forfeit) => {
    const message = t('leagues.forfeit.recorded', { name: getPlayerName(forfeit.indexB) });
    if (!forfeit.outboxItem && !canDeleteForfeit(league, forfeit, userId)) {
      showToast(message);
      return;
    }
    const isConfirmed = await confirmAction({
      title: t('leagues.forfeit.removeTitle'),
      message,
      confirmLabel: t('leagues.forfeit.remove'),
      cancelLabel: t('leagues.forfeit.keep'),
    });
    if (!isConfirmed) return;
    const { id, outboxItem } = forfeit;
    if (outboxItem) await outbox.enqueueItem('forfeit', { id, leagueId, isDeleted: true });
    else await deleteMutation.mutateAsync({ id, leagueId });
  };

  const openResult = (result) => {
    if (!result.games) offerForfeitRemoval(result).catch(showError);
    else if (result.outboxItem) navigate('MatchEditor', { draft: result.outboxItem.payload });
    else navigate('MatchDetail', { matchId: result.id });
  };

  return {
    openResult,
    openScoreboard,
    openEditor: (pairing) => navigate('MatchEditor', { preset: buildPreset(pairing) }),
    recordForfeit: (forfeit) =>
      outbox.enqueueItem('forfeit', { ...forfeit, leagueId }).catch(showError),
  };
};
