import { listRounds } from '@takkyu/core/leagues/orderOfPlay.js';
import { findResult, hasPlayer } from '@takkyu/core/leagues/results.js';
import { useTranslation } from 'react-i18next';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useMatchLabels } from '../../matches/useMatchLabels';
import PairingRow from './PairingRow';

const RoundCard = ({ league, round: { number, pairings }, isCurrent, onPressPairing }) => {
  const { t } = useTranslation();
  const { listNames } = useMatchLabels();
  const [firstRestingName, ...otherRestingNames] = listNames(league.players).filter(
    (_name, playerIndex) => !pairings.some((pairing) => hasPlayer(pairing, playerIndex)),
  );
  return (
    <Card highlighted={isCurrent}>
      <Row spread>
        <SectionLabel>{t('leagues.round', { number })}</SectionLabel>
        {isCurrent && <Badge tone="accentText" label={t('leagues.currentRound')} />}
      </Row>
      {pairings.map((pairing, tableIndex) => (
        <PairingRow
          key={tableIndex}
          league={league}
          pairing={pairing}
          tableName={league.tableCount > 1 && t('leagues.table', { number: tableIndex + 1 })}
          onPress={() => onPressPairing(pairing)}
        />
      ))}
      {firstRestingName && (
        <PhraseRow
          phrases={[t('leagues.resting', { name: firstRestingName }), ...otherRestingNames]}
          separator={t('common.listSeparator')}
          variant="caption"
          color="secondary"
        />
      )}
    </Card>
  );
};

/** The rounds of `league`. Finished ones come last, so that the current round is at the top. */
const OrderOfPlay = ({ league, onPressPairing }) => {
  const { t } = useTranslation();
  const rounds = listRounds(league.players.length, league.tableCount).map((pairings, index) => ({
    number: index + 1,
    pairings,
    isFinished: pairings.every((pairing) => findResult(league.results, pairing)),
  }));
  const remainingRounds = rounds.filter(({ isFinished }) => !isFinished);
  const finishedRounds = rounds.filter(({ isFinished }) => isFinished);

  const renderRound = (round) => (
    <RoundCard
      key={round.number}
      league={league}
      round={round}
      isCurrent={round === remainingRounds[0]}
      onPressPairing={onPressPairing}
    />
  );

  return (
    <>
      {remainingRounds.map(renderRound)}
      {finishedRounds.length > 0 && <SectionLabel>{t('leagues.finishedRounds')}</SectionLabel>}
      {finishedRounds.map(renderRound)}
    </>
  );
};

export default OrderOfPlay;
