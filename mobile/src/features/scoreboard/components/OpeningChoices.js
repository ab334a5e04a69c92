import { SIDE_FIELDS, SIDES } from '@takkyu/core/matches/players.js';
import { getScore } from '@takkyu/core/scoreboard/score.js';
import { chooseServer, getService } from '@takkyu/core/scoreboard/service.js';
import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import SelectInput from '../../../components/form/SelectInput';
import { useFormat } from '../../../i18n/useFormat';
import { getSlotPlayer } from '../../matches/editor/formValues';

/** The choices before a game's first rally: its server and, in a first doubles game, its receiver. */
const OpeningChoices = ({ match, board, onUpdate }) => {
  const { t } = useTranslation();
  const { formatName } = useFormat();
  const { server, receiver } = getService(board, match.format);
  const isFirstGame = getScore(board).gameIndex === 0;

  const renderChoice = ({ label, sides, selectedSlot, onSelect }) => {
    const slots = sides.flatMap((side) =>
      match[SIDE_FIELDS[side]].map((_player, index) => ({ side, index })),
    );
    return (
      <Column fill>
        <SelectInput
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
      </Column>
    );
  };

  return (
    <>
      {renderChoice({
        label: t('scoreboard.firstServer'),
        sides: isFirstGame ? SIDES : [server.side],
        selectedSlot: server,
        onSelect: (slot) => onUpdate((current) => chooseServer(current, slot)),
      })}
      {isFirstGame &&
        match.format === 'doubles' &&
        renderChoice({
          label: t('scoreboard.firstReceiver'),
          sides: [receiver.side],
          selectedSlot: receiver,
          onSelect: ({ index }) => onUpdate((current) => ({ ...current, receiverIndex: index })),
        })}
    </>
  );
};

export default OpeningChoices;
