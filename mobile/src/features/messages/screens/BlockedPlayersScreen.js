import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useBlockedPlayers } from '../playerQueries';
import { listPageItems } from '../queries';
import { useBlockActions } from '../useBlockActions';

const BlockedPlayersScreen = () => {
  const { t } = useTranslation();
  const blockedQuery = useBlockedPlayers();
  const { unblockPlayer } = useBlockActions();
  const label = t('messages.block.undo');

  const renderPlayer = ({ item: player }) => (
    <PersonRow
      person={player}
      trailing={
        <Button
          small
          variant="secondary"
          label={label}
          aria-label={t('common.labelWithValue', { label, value: player.displayName })}
          onPress={() => unblockPlayer(player)}
        />
      }
    />
  );

  return (
    <Screen>
      <Header title={t('messages.blocked.title')} />
      <QueryList
        query={blockedQuery}
        items={listPageItems(blockedQuery.data)}
        renderItem={renderPlayer}
        emptyState={
          <EmptyState
            icon="cancel"
            title={t('messages.blocked.emptyTitle')}
            message={t('messages.blocked.emptyMessage')}
          />
        }
      />
    </Screen>
  );
};

export default BlockedPlayersScreen;
