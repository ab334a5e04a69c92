import { useTranslation } from 'react-i18next';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import PersonRow from '../../../components/PersonRow';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { listPageItems } from '../../../services/pages';
import { useTheme } from '../../../theme/theme';
import UnblockButton from '../components/UnblockButton';
import { useBlockedPlayers } from '../playerQueries';

const BlockedPlayerRow = ({ player }) => {
  const { hasLargeText } = useTheme();
  const button = <UnblockButton small player={player} />;
  return (
    <Column gap="xs">
      <PersonRow person={player} trailing={!hasLargeText && button} />
      {hasLargeText && button}
    </Column>
  );
};

const BlockedPlayersScreen = () => {
  const { t } = useTranslation();
  const blockedQuery = useBlockedPlayers();

  return (
    <Screen>
      <Header title={t('messages.blocked.title')} />
      <QueryList
        query={blockedQuery}
        items={listPageItems(blockedQuery.data)}
        renderItem={({ item }) => <BlockedPlayerRow player={item} />}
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
