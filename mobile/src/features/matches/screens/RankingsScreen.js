import { INITIAL_RATING } from '@takkyu/core/matches/ratings.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import PeriodFilter, { usePeriod } from '../../../components/PeriodFilter';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import SectionLabel from '../../../components/SectionLabel';
import { useDevice } from '../../../services/context';
import { useRankings } from '../queries';
import Highlights from '../statistics/Highlights';
import Podium from '../statistics/Podium';
import RankingFilters, { DEFAULT_FILTERS } from '../statistics/RankingFilters';
import RankRow from '../statistics/RankRow';
import TopTenChart from '../statistics/TopTenChart';
import { useRankingLabels } from '../statistics/useRankingLabels';

const SKELETON_HEIGHTS = [160, 160, 80, 64];

const RankingsScreen = ({ navigation, route }) => {
  const { teamId } = route.params;
  const { t } = useTranslation();
  const { shareText } = useDevice();
  const { showError } = useFeedback();
  const { period, setPeriod, range } = usePeriod();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const filter = { ...range, ...filters };
  const query = useRankings(teamId, filter);
  const { teamName, formatShareText } = useRankingLabels(teamId, filter);
  const rows = query.data?.items ?? [];

  const renderRow = ({ item }) => (
    <RankRow
      row={item}
      onPress={() => navigation.navigate('PlayerRecord', { userId: item.userId, teamId })}
    />
  );

  return (
    <Screen>
      <Header title={t('records.rankings.title')} subtitle={teamName}>
        {rows.length > 0 && (
          <IconButton
            icon="share-variant"
            label={t('records.rankings.share')}
            onPress={() => shareText(formatShareText(rows)).catch(showError)}
          />
        )}
      </Header>
      <QueryList
        query={query}
        items={rows}
        keyExtractor={({ userId }) => userId}
        renderItem={renderRow}
        skeletonHeights={SKELETON_HEIGHTS}
        ListHeaderComponent={
          <Column gap="xs">
            <PeriodFilter period={period} onChange={setPeriod} />
            <RankingFilters filters={filters} onChange={setFilters} />
            {rows.length > 0 && (
              <Column gap="md">
                <Podium rows={rows} />
                {filters.order === 'rating' ? (
                  <AppText variant="detail" color="secondary">
                    {t('records.ratingHint', { rating: INITIAL_RATING })}
                  </AppText>
                ) : (
                  <TopTenChart rows={rows} />
                )}
                <Column gap="sm">
                  <SectionLabel>{t('records.analysis.outsiders')}</SectionLabel>
                  <Highlights analysis={query.data.outsiders} />
                  <Button
                    small
                    variant="secondary"
                    icon="chart-box-outline"
                    label={t('records.analysis.title')}
                    onPress={() => navigation.navigate('TeamAnalysis', { teamId, filter })}
                  />
                </Column>
              </Column>
            )}
          </Column>
        }
        emptyState={
          <EmptyState
            icon="podium"
            title={t('records.rankings.emptyTitle')}
            message={t('records.rankings.emptyMessage')}
          >
            <Button
              icon="plus"
              label={t('matches.record')}
              onPress={() => navigation.navigate('MatchEditor', { preset: { teamId } })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default RankingsScreen;
