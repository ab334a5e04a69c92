import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import Footer from '../../../components/Footer';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import { useTeam } from '../../teams/queries';
import BooksOverview from '../components/BooksOverview';
import BooksPeriodPicker from '../components/BooksPeriodPicker';
import BooksSettingsSheet from '../components/BooksSettingsSheet';
import LedgerRow from '../components/LedgerRow';
import { useBooks } from '../queries';

const SKELETON_HEIGHTS = [180, 48, 240];

const BooksScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const team = useTeam(teamId).data;
  const [period, setPeriod] = useState({});
  const [view, setView] = useState('statement');
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const booksQuery = useBooks(teamId, period);
  const { settings, statement, items } = booksQuery.data ?? {};

  const openSettings = () => setAreSettingsOpen(true);

  const createEntry = () => {
    setView('cashbook');
    navigation.navigate('EntryEditor', { teamId });
  };

  const emptyState = (
    <AppText color="secondary" centered>
      {t('books.empty')}
    </AppText>
  );
  // The statement view lists no rows, so reaching its end must not load their next page.
  const viewProps = view === 'cashbook' ? { items, emptyState } : { items: [], onEndReached: null };

  const footer = (
    <Footer>
      <Button icon="plus" label={t('books.entry.create')} onPress={createEntry} />
    </Footer>
  );

  return (
    <Screen footer={footer}>
      <Header title={t('books.title')} subtitle={team?.name}>
        {settings && (
          <IconButton icon="cog" label={t('books.settings.title')} onPress={openSettings} />
        )}
      </Header>
      <QueryList
        {...viewProps}
        query={booksQuery}
        keyExtractor={({ date, id }) => `${date} ${id}`}
        renderItem={({ item }) => <LedgerRow teamId={teamId} row={item} />}
        skeletonHeights={SKELETON_HEIGHTS}
        ListHeaderComponent={
          <Column gap="md">
            <BooksPeriodPicker period={period} statement={statement} onChange={setPeriod} />
            {statement && (
              <BooksOverview
                teamId={teamId}
                books={booksQuery.data}
                view={view}
                onViewChange={setView}
                onOpenSettings={openSettings}
              />
            )}
          </Column>
        }
      />
      {areSettingsOpen && settings && (
        <BooksSettingsSheet
          teamId={teamId}
          settings={settings}
          onClose={() => setAreSettingsOpen(false)}
        />
      )}
    </Screen>
  );
};

export default BooksScreen;
