import { countGamesWon, getMatchWinner } from '@takkyu/core/matches/games.js';
import { SIDE_FIELDS, SIDES } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import PendingMark from '../../../components/PendingMark';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { formatScore } from '../figures';
import PlayerAvatar from './PlayerAvatar';

const StatusBadge = ({ match }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  if (match.outboxItem?.status === 'failed')
    return <Badge tone="alert" label={t('matches.refused')} />;
  if (match.outboxItem) return <PendingMark />;

  const ownSide = SIDES.find((side) =>
    match[SIDE_FIELDS[side]].some((player) => player.userId === userId),
  );
  if (!ownSide) return null;
  return ownSide === getMatchWinner(match.games) ? (
    <Badge tone="good" label={t('matches.won')} />
  ) : (
    <Badge tone="bad" label={t('matches.lost')} />
  );
};

/** The content of a match's card: when it was played, both sides, and the games. */
const MatchScore = ({ match }) => {
  const { formatDay, formatName } = useFormat();
  const styles = useStyles();
  const gamesWon = countGamesWon(match.games);
  const winner = getMatchWinner(match.games);
  return (
    <>
      <Row>
        <Column fill>
          <PhraseRow
            phrases={[formatDay(match.date, 'weekdayMonthDay'), match.eventTitle]}
            gap="sm"
            variant="caption"
            color="secondary"
            scaling="compact"
            numberOfLines={1}
          />
        </Column>
        <StatusBadge match={match} />
      </Row>
      {SIDES.map((side) => (
        <Row key={side} style={side === 'B' && styles.secondSide}>
          <Column gap="xs" fill>
            {match[SIDE_FIELDS[side]].map((player, index) => (
              <Row key={index}>
                <PlayerAvatar player={player} size={28} />
                <AppText variant={side === winner ? 'strong' : 'body'} numberOfLines={2}>
                  {formatName(player.displayName)}
                </AppText>
              </Row>
            ))}
          </Column>
          {side === winner && <Icon name="trophy" size={16} color="accentText" />}
          <AppText
            variant="figure"
            color={side === winner ? 'accentText' : 'secondary'}
            centered
            style={styles.gamesWon}
          >
            {gamesWon[side]}
          </AppText>
        </Row>
      ))}
      <PhraseRow
        phrases={match.games.map(({ a, b }) => formatScore(a, b))}
        gap="lg"
        variant="detail"
        color="secondary"
      />
    </>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  secondSide: { paddingTop: spacing.sm, borderTopWidth: 1, borderColor: colors.hairline },
  gamesWon: { minWidth: 18 },
}));

export default MatchScore;
