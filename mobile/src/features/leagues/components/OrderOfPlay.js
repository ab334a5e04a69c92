import { listRounds } from '@takkyu/core/leagues/orderOfPlay.js';
import { findResult, hasPlayer } from '@takkyu/core/leagues/results.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useLeagueLabels } from '../useLeagueLabels';

/** Every round of `league`. The first with a match still to play is highlighted. */
const OrderOfPlay = ({ league, onPressPairing }) => {
  const { t } = useTranslation();
  const { getPlayerName, formatPairing, formatOutcome } = useLeagueLabels(league);
  const rounds = listRounds(league.players.length, league.tableCount);
  const currentRound = rounds.find((round) =>
    round.some((pairing) => !findResult(league.results, pairing)),
  );

  const formatRestingPlayers = (round) =>
    Array.from(league.players.keys())
      .filter((playerIndex) => !round.some((pairing) => hasPlayer(pairing, playerIndex)))
      .map(getPlayerName)
      .join(t('common.listSeparator'));

  const renderOutcome = (pairing) => {
    const result = findResult(league.results, pairing);
    if (!result) return <Icon name="plus-circle-outline" color="accentText" />;
    return (
      <>
        {result.outboxItem && (
          <Badge tone="accentText" icon="clock-outline" label={t('common.pending')} />
        )}
        <AppText variant="heading">{formatOutcome(result, pairing.indexA)}</AppText>
      </>
    );
  };

  return rounds.map((round, roundIndex) => {
    const restingNames = formatRestingPlayers(round);
    return (
      <Card key={roundIndex} highlighted={round === currentRound}>
        <Row spread>
          <SectionLabel>{t('leagues.round', { number: roundIndex + 1 })}</SectionLabel>
          {round === currentRound && <Badge tone="accentText" label={t('leagues.currentRound')} />}
        </Row>
        {round.map((pairing, tableIndex) => (
          <ListRow
            key={tableIndex}
            title={formatPairing(pairing)}
            subtitle={league.tableCount > 1 && t('leagues.table', { number: tableIndex + 1 })}
            trailing={renderOutcome(pairing)}
            onPress={() => onPressPairing(pairing)}
          />
        ))}
        {restingNames !== '' && (
          <AppText variant="caption" color="secondary">
            {t('leagues.resting', { names: restingNames })}
          </AppText>
        )}
      </Card>
    );
  });
};

export default OrderOfPlay;
