import { getPlayerKey, isGuest, removeDuplicatePlayers } from '@takkyu/core/matches/players.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Icon from '../../../components/Icon';
import PersonRow from '../../../components/PersonRow';
import { useScrollProps } from '../../../components/useScrollProps';
import WindowedList from '../../../components/WindowedList';
import { usePlayerOptions } from '../../matches/editor/usePlayerOptions';
import GuestSheet from './GuestSheet';

/** Selects `players` from the team's members and recent guests, or adds a new guest. */
const PlayerChecklist = ({ teamId, eventId, players, onChange }) => {
  const { t } = useTranslation();
  const scrollProps = useScrollProps();
  // These stay at the top when unticked, so that no row moves under a finger.
  const [pinnedPlayers, setPinnedPlayers] = useState(players);
  const [isAddingGuest, setIsAddingGuest] = useState(false);
  const options = removeDuplicatePlayers([...pinnedPlayers, ...usePlayerOptions(teamId, eventId)]);
  const selectedKeys = new Set(players.map(getPlayerKey));

  const addGuest = (guest) => {
    setIsAddingGuest(false);
    setPinnedPlayers([guest, ...pinnedPlayers]);
    onChange(removeDuplicatePlayers([...players, guest]));
  };

  const renderPlayer = ({ item: player }) => {
    const key = getPlayerKey(player);
    const isSelected = selectedKeys.has(key);
    const otherPlayers = players.filter((other) => getPlayerKey(other) !== key);
    return (
      <PersonRow
        role="checkbox"
        aria-checked={isSelected}
        person={player}
        subtitle={isGuest(player) && t('matches.guest')}
        trailing={
          <Icon
            name={isSelected ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={isSelected ? 'accentText' : 'secondary'}
          />
        }
        onPress={() => onChange(isSelected ? otherPlayers : [...otherPlayers, player])}
      />
    );
  };

  return (
    <>
      <WindowedList
        {...scrollProps}
        data={options}
        keyExtractor={getPlayerKey}
        renderItem={renderPlayer}
        ListHeaderComponent={
          <Button
            small
            variant="secondary"
            icon="account-plus-outline"
            label={t('matches.picker.addGuest')}
            onPress={() => setIsAddingGuest(true)}
          />
        }
      />
      {isAddingGuest && <GuestSheet onSubmit={addGuest} onClose={() => setIsAddingGuest(false)} />}
    </>
  );
};

export default PlayerChecklist;
