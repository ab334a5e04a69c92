import { SIDE_FIELDS, SIDES } from '@takkyu/core/matches/players.js';
import { getScore } from '@takkyu/core/scoreboard/score.js';
import { chooseServer, getService } from '@takkyu/core/scoreboard/service.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import RadioGroup from '../../../components/RadioGroup';
import ScrollBody from '../../../components/ScrollBody';
import SectionLabel from '../../../components/SectionLabel';
import Sheet from '../../../components/Sheet';
import { useFormat } from '../../../i18n/useFormat';
import { getSlotPlayer } from '../../matches/editor/formValues';

/** Selects one player of `sides` in `match`. A slot is `{side, index}`. */
const SlotRadioGroup = ({ label, match, sides, selectedSlot, onSelect }) => {
  const { formatName } = useFormat();
  const slots = sides.flatMap((side) =>
    match[SIDE_FIELDS[side]].map((_player, index) => ({ side, index })),
  );
  return (
    <RadioGroup
      label={label}
      options={slots.map((slot, value) => ({
        value,
        label: formatName(getSlotPlayer(match, slot).displayName),
      }))}
      value={slots.findIndex(
        ({ side, index }) => side === selectedSlot.side && index === selectedSlot.index,
      )}
      onChange={(value) => onSelect(slots[value])}
    />
  );
};

/** The choices before a game's first rally: its server and, in a first doubles game, its receiver. */
const FirstServerSheet = ({ match, board, onUpdate, onClose }) => {
  const { t } = useTranslation();
  const { server, receiver } = getService(board, match.format);
  const isFirstGame = getScore(board).gameIndex === 0;
  const hasReceiverChoice = isFirstGame && match.format === 'doubles';

  const selectServer = (slot) => {
    onUpdate((current) => chooseServer(current, slot));
    if (!hasReceiverChoice) onClose();
  };

  return (
    <Sheet title={t('scoreboard.firstServer')} onClose={onClose}>
      <ScrollBody>
        <SlotRadioGroup
          label={t('scoreboard.firstServer')}
          match={match}
          sides={isFirstGame ? SIDES : [server.side]}
          selectedSlot={server}
          onSelect={selectServer}
        />
        {hasReceiverChoice && (
          <>
            <SectionLabel>{t('scoreboard.firstReceiver')}</SectionLabel>
            <SlotRadioGroup
              label={t('scoreboard.firstReceiver')}
              match={match}
              sides={[receiver.side]}
              selectedSlot={receiver}
              onSelect={({ index }) =>
                onUpdate((current) => ({ ...current, receiverIndex: index }))
              }
            />
            <Button label={t('common.done')} onPress={onClose} />
          </>
        )}
      </ScrollBody>
    </Sheet>
  );
};

export default FirstServerSheet;
