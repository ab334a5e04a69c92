import { countGamesWon, getMatchWinner } from '@takkyu/core/matches/games.js';
import { OPPOSITE_SIDES, SIDE_FIELDS } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { formatScore } from '../figures';
import { useMatchLabels } from '../useMatchLabels';
import { listValidGames } from './formValues';

/** Names the winner so far beneath the games, where a small phone has scrolled the line-up away. */
const WinnerLine = ({ values }) => {
  const { t } = useTranslation();
  const { formatPlayers } = useMatchLabels();
  const games = listValidGames(values.games);
  const side = getMatchWinner(games);
  if (!side) return null;

  const gamesWon = countGamesWon(games);
  const score = formatScore(gamesWon[side], gamesWon[OPPOSITE_SIDES[side]]);
  const name =
    formatPlayers(values[SIDE_FIELDS[side]].filter(Boolean)) || t('matches.side', { side });
  return (
    <AppText variant="label" color="accentText" scaling="compact" centered>
      {t('matches.editor.winner', { name, score })}
    </AppText>
  );
};

export default WinnerLine;
