import { getPlayerKey } from '@takkyu/core/matches/players.js';
import { getSampleSize } from '@takkyu/core/matches/splits.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import EmptyState from '../../../components/EmptyState';
import Header from '../../../components/Header';
import QueryList from '../../../components/QueryList';
import Screen from '../../../components/Screen';
import SectionLabel from '../../../components/SectionLabel';
import { useAccount } from '../../../services/context';
import { useRecord } from '../queries';
import Analysis from '../statistics/Analysis';
import HeadToHeadRow from '../statistics/HeadToHeadRow';
import PracticeChart from '../statistics/PracticeChart';
import RatingChart from '../statistics/RatingChart';
import RecordSummary from '../statistics/RecordSummary';
import WinRateChart from '../statistics/WinRateChart';
import { useTeamName } from '../useTeamOptions';

const SKELETON_HEIGHTS = [210, 170, 90];

const RecordSections = ({ record }) => {
  const { t } = useTranslation();
  const practiceChart = record.practice && <PracticeChart months={record.practice} />;
  if (getSampleSize(record) === 0) return practiceChart;
  return (
    <Column gap="md">
      <RecordSummary record={record} />
      {record.ratings.map((trend) => (
        <RatingChart key={trend.teamId} trend={trend} />
      ))}
      <WinRateChart months={record.months} />
      {practiceChart}
      <Analysis analysis={record} />
      <SectionLabel>{t('records.headToHead')}</SectionLabel>
    </Column>
  );
};

/** The record of `route.params.userId`, limited to `route.params.teamId` if given. */
const PlayerRecordScreen = ({ navigation, route }) => {
  const { userId, teamId } = route.params;
  const { t } = useTranslation();
  const isOwn = useAccount().userId === userId;
  const teamName = useTeamName(teamId);
  const query = useRecord(userId, teamId);
  const record = query.data;

  return (
    <Screen>
      <Header title={isOwn ? t('records.own') : t('records.title')} subtitle={teamName} />
      <QueryList
        query={query}
        items={record?.headToHead}
        keyExtractor={({ opponent }) => getPlayerKey(opponent)}
        renderItem={({ item }) => <HeadToHeadRow row={item} />}
        skeletonHeights={SKELETON_HEIGHTS}
        ListHeaderComponent={record && <RecordSections record={record} />}
        emptyState={
          <EmptyState
            icon="chart-bar"
            title={t('matches.empty.title')}
            message={t('records.emptyMessage')}
          >
            <Button
              label={t('records.openMatches')}
              onPress={() => navigation.popTo('Tabs', { screen: 'Matches' })}
            />
          </EmptyState>
        }
      />
    </Screen>
  );
};

export default PlayerRecordScreen;
