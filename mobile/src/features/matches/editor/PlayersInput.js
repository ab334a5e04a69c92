import { getPlayerKey, listPlayers, MATCH_FORMATS } from '@takkyu/core/matches/players.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import SegmentedControl from '../../../components/SegmentedControl';
import { spacing } from '../../../theme/tokens';
import LineUp from '../components/LineUp';
import {
  assignPlayer,
  changeFormat,
  findEmptySlot,
  getSlotPlayer,
  listValidGames,
} from './formValues';
import PlayerPicker from './PlayerPicker';
import { usePlayerOptions } from './usePlayerOptions';

const SUGGESTION_COUNT = 8;

/**
 * The format and the line-up, with one-tap suggestions while a slot is empty. `onChange` receives
 * the changed values.
 */
const PlayersInput = ({ form, values, onChange }) => {
  const { t } = useTranslation();
  const { errors } = form.formState;
  const players = usePlayerOptions(values.teamId, values.eventId);
  const [openSlot, setOpenSlot] = useState(null);
  const emptySlot = findEmptySlot(values);
  const selectedKeys = listPlayers(values).filter(Boolean).map(getPlayerKey);
  const suggestions = players
    .filter((player) => !selectedKeys.includes(getPlayerKey(player)))
    .slice(0, SUGGESTION_COUNT);

  const openPicker = (slot) => {
    Keyboard.dismiss();
    setOpenSlot(slot);
  };

  const selectPlayer = (slot, player) => {
    setOpenSlot(null);
    onChange(assignPlayer(values, slot, player));
  };

  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('matches.format')}
        options={MATCH_FORMATS.map((value) => ({ value, label: t(`matches.formats.${value}`) }))}
        value={values.format}
        onChange={(format) => onChange(changeFormat(values, format))}
      />
      <ErrorText message={(errors.sideA ?? errors.sideB)?.message} />
      <LineUp sides={values} games={listValidGames(values.games)} onPressSlot={openPicker} />
      {emptySlot && suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.suggestions}
          contentContainerStyle={styles.suggestionsContent}
        >
          {suggestions.map((player) => (
            <Chip
              key={getPlayerKey(player)}
              icon="plus"
              label={player.displayName}
              onPress={() => selectPlayer(emptySlot, player)}
            />
          ))}
        </ScrollView>
      )}
      {openSlot && (
        <PlayerPicker
          players={players}
          currentPlayer={getSlotPlayer(values, openSlot)}
          onSelect={(player) => selectPlayer(openSlot, player)}
          onClose={() => setOpenSlot(null)}
        />
      )}
    </Column>
  );
};

const styles = StyleSheet.create({
  suggestions: { marginHorizontal: -spacing.lg },
  suggestionsContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default PlayersInput;
