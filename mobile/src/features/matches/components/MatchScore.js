import { countGamesWon, getMatchWinner } from '@takkyu/core/matches/games.js';
import { SIDE_FIELDS, SIDES } from '@takkyu/core/matches/players.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { formatScore, useMatchLabels } from '../useMatchLabels';
import PlayerAvatar from './PlayerAvatar';

const StatusBadge = ({ match }) => {
  const { t } = useTranslation();
  const { userId } = useAccount();
  if (match.outboxItem?.status === 'failed')
    return <Badge tone="alert" label={t('matches.refused')} />;
  if (match.outboxItem)
    return <Badge tone="accentText" icon="clock-outline" label={t('common.pending')} />;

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

/** The content of a match's card: when it was played, a line for each side, and the games. */
const MatchScore = ({ match }) => {
  const { formatDay, joinParts } = useFormat();
  const { formatSide } = useMatchLabels();
  const gamesWon = countGamesWon(match.games);
  const winner = getMatchWinner(match.games);
  return (
    <>
      <Row spread>
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {joinParts(formatDay(match.date, 'weekdayMonthDay'), match.eventTitle)}
        </AppText>
        <StatusBadge match={match} />
      </Row>
      {SIDES.map((side) => (
        <Row key={side}>
          <Row gap="xs">
            {match[SIDE_FIELDS[side]].map((player, index) => (
              <PlayerAvatar key={index} player={player} size={28} />
            ))}
          </Row>
          <Column fill>
            <AppText variant={side === winner ? 'strong' : 'body'} numberOfLines={2}>
              {formatSide(match, side)}
            </AppText>
          </Column>
          {side === winner && <Icon name="trophy" size={16} color="accentText" />}
          <AppText
            variant="figure"
            color={side === winner ? 'accentText' : 'secondary'}
            centered
            compact
            style={styles.gamesWon}
          >
            {gamesWon[side]}
          </AppText>
        </Row>
      ))}
      <AppText variant="detail" color="secondary">
        {joinParts(...match.games.map(({ a, b }) => formatScore(a, b)))}
      </AppText>
    </>
  );
};

const styles = StyleSheet.create({
  gamesWon: { minWidth: 18 },
});

export default MatchScore;
