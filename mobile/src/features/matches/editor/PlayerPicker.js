import { foldName } from '@takkyu/core/common/text.js';
import { getPlayerKey, isGuest } from '@takkyu/core/matches/players.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import GuardedSheet from '../../../components/form/GuardedSheet';
import TextBox from '../../../components/form/TextBox';
import PersonBadgeRow from '../../../components/PersonBadgeRow';
import ScrollBody from '../../../components/ScrollBody';
import { useScrollProps } from '../../../components/useScrollProps';
import WindowedList from '../../../components/WindowedList';
import { useFormat } from '../../../i18n/useFormat';
import { useProfileLabels } from '../../profile/useProfileLabels';
import GuestFields, { useGuestForm } from './GuestFields';

/** A sheet that selects one of `players`, from `usePlayerOptions`, or a new guest. */
const PlayerPicker = ({ players, currentPlayer, onSelect, onClose }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { formatPlayStyle } = useProfileLabels();
  const scrollProps = useScrollProps();
  const [searchText, setSearchText] = useState('');
  const [isEditingGuest, setIsEditingGuest] = useState(false);
  const guestForm = useGuestForm(onSelect);
  const { isDirty } = guestForm.formState;
  const matchesSearch = ({ displayName }) => foldName(displayName).includes(foldName(searchText));

  const openGuestForm = (guest) => {
    guestForm.reset(guest);
    setIsEditingGuest(true);
  };

  const renderPlayer = ({ item: player }) => (
    <PersonBadgeRow
      person={player}
      badge={player.isAttending ? { label: t('matches.picker.attending'), tone: 'good' } : null}
      subtitle={joinParts(isGuest(player) && t('matches.guest'), formatPlayStyle(player.playStyle))}
      onPress={() => onSelect(player)}
    />
  );

  // Both steps render in the same sheet, so a selection dismisses only one native modal.
  if (isEditingGuest) {
    return (
      <GuardedSheet
        title={t('matches.guest')}
        isDirty={isDirty}
        onClose={() => setIsEditingGuest(false)}
      >
        <ScrollBody>
          <GuestFields form={guestForm} />
          <Button label={t('common.done')} onPress={guestForm.submitForm} />
        </ScrollBody>
      </GuardedSheet>
    );
  }
  return (
    <GuardedSheet title={t('matches.picker.title')} onClose={onClose}>
      <WindowedList
        {...scrollProps}
        data={players.filter(matchesSearch)}
        keyExtractor={getPlayerKey}
        renderItem={renderPlayer}
        ListEmptyComponent={<AppText color="secondary">{t('matches.picker.noResults')}</AppText>}
        ListHeaderComponent={
          <Column gap="sm">
            <TextBox
              label={t('matches.picker.search')}
              autoCorrect={false}
              value={searchText}
              onChange={setSearchText}
            />
            <Button
              small
              variant="secondary"
              icon="account-plus-outline"
              label={t('matches.picker.addGuest')}
              onPress={() => openGuestForm({ guestName: searchText, playStyle: null })}
            />
            {currentPlayer && isGuest(currentPlayer) && (
              <Button
                small
                variant="secondary"
                icon="pencil"
                label={t('matches.picker.editGuest', { name: currentPlayer.guestName })}
                onPress={() => openGuestForm(currentPlayer)}
              />
            )}
          </Column>
        }
      />
    </GuardedSheet>
  );
};

export default PlayerPicker;
