import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import ScrollBody from '../../../components/ScrollBody';
import Sheet from '../../../components/Sheet';
import { useNewId } from '../../../utils/ids';
import { useLeagueLabels } from '../useLeagueLabels';
import { usePairingActions } from '../usePairingActions';

/** The ways to record `pairing`, which has no result yet. */
const PairingSheet = ({ league, pairing, onClose }) => {
  const { t } = useTranslation();
  const { formatPairing, getPlayerName } = useLeagueLabels(league);
  const { openEditor, openScoreboard, recordForfeit } = usePairingActions(league);
  // A double tap repeats this id, so the outbox keeps one forfeit.
  const id = useNewId();
  const forfeits = [{ indexA: pairing.indexB, indexB: pairing.indexA }, pairing];

  const closeAndRun = (action, selectedPairing) => {
    onClose();
    action(selectedPairing);
  };

  return (
    <Sheet title={formatPairing(pairing)} onClose={onClose}>
      <ScrollBody>
        <Button
          icon="pencil"
          label={t('leagues.enterScore')}
          onPress={() => closeAndRun(openEditor, pairing)}
        />
        <Button
          variant="secondary"
          icon="scoreboard-outline"
          label={t('leagues.useScoreboard')}
          onPress={() => closeAndRun(openScoreboard, pairing)}
        />
        <Column>
          {forfeits.map((forfeit) => (
            <Button
              key={forfeit.indexB}
              small
              variant="dangerText"
              label={t('leagues.forfeit.action', { name: getPlayerName(forfeit.indexB) })}
              onPress={() => closeAndRun(recordForfeit, { ...forfeit, id })}
            />
          ))}
        </Column>
      </ScrollBody>
    </Sheet>
  );
};

export default PairingSheet;
