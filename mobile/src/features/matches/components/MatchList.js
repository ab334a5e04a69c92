import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import FloatingButton from '../../../components/FloatingButton';
import QueryList from '../../../components/QueryList';
import { usePlayerOptions } from '../editor/usePlayerOptions';
import { useMatches } from '../queries';
import { useWithQueuedMatches } from '../queuedMatches';
import MatchCard from './MatchCard';
import MatchShortcuts from './MatchShortcuts';

const SKELETON_HEIGHTS = [150, 150, 150];

const getMatchKey = ({ id, outboxItem }) => (outboxItem ? `queued/${id}` : id);

const renderMatch = ({ item }) => <MatchCard match={item} />;

/** The matches of `teamId`, or the personal ones if it is null. */
const MatchList = ({ teamId, hasTeams }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useMatches(teamId);
  const matches = useWithQueuedMatches(teamId, query.data);
  // Caches the editor's players, so that it can offer them offline.
  usePlayerOptions(teamId, null);
  const isEmpty = query.data !== undefined && matches.length === 0;
  const isPersonalBesideTeams = teamId === null && hasTeams;
  const openEditor = () => navigation.navigate('MatchEditor', { preset: { teamId } });

  return (
    <>
      <QueryList
        query={query}
        items={matches}
        keyExtractor={getMatchKey}
        renderItem={renderMatch}
        skeletonHeights={SKELETON_HEIGHTS}
        hasFloatingButton
        ListHeaderComponent={<MatchShortcuts teamId={teamId} />}
        emptyState={
          <EmptyState
            icon="table-tennis"
            title={t('matches.empty.title')}
            message={
              isPersonalBesideTeams
                ? t('matches.empty.personalMessage')
                : t('matches.empty.message')
            }
          >
            <Button icon="plus" label={t('matches.record')} onPress={openEditor} />
          </EmptyState>
        }
      />
      {!isEmpty && <FloatingButton label={t('matches.record')} onPress={openEditor} />}
    </>
  );
};

export default MatchList;
