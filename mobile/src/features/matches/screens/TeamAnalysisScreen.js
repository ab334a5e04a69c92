import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Header from '../../../components/Header';
import QueryState from '../../../components/QueryState';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import { useProfileLabels } from '../../profile/useProfileLabels';
import { useRankings } from '../queries';
import Analysis from '../statistics/Analysis';
import SplitCard from '../statistics/SplitCard';
import { useRankingLabels } from '../statistics/useRankingLabels';
import { useMatchLabels } from '../useMatchLabels';

const TeamAnalysisScreen = ({ route }) => {
  const { teamId, filter } = route.params;
  const { t } = useTranslation();
  const { listNames } = useMatchLabels();
  const { formatPlayStyle } = useProfileLabels();
  const { description } = useRankingLabels(teamId, filter);
  const query = useRankings(teamId, filter);

  const toStyleSplit = ({ playStyle, ...totals }) => ({
    ...totals,
    key: playStyle,
    names: [formatPlayStyle(playStyle)],
  });
  const toPairSplit = ({ players, ...totals }) => ({
    ...totals,
    key: players.map(({ userId }) => userId).join(),
    names: listNames(players),
  });

  return (
    <Screen>
      <Header title={t('records.analysis.title')} subtitle={description} />
      <ScrollBody onRefresh={query.refetch}>
        <QueryState query={query}>
          {({ outsiders, styles, pairs }) => (
            <>
              <AppText role="heading" variant="heading">
                {t('records.analysis.outsiders')}
              </AppText>
              <Analysis analysis={outsiders} />
              <AppText role="heading" variant="heading">
                {t('records.analysis.members')}
              </AppText>
              <SplitCard
                title={t('records.analysis.styles')}
                splits={styles.map(toStyleSplit)}
                emptyMessage={t('records.analysis.noStyles')}
              />
              <SplitCard
                title={t('records.analysis.pairs')}
                splits={pairs.map(toPairSplit)}
                emptyMessage={t('records.analysis.noPairs')}
              />
            </>
          )}
        </QueryState>
      </ScrollBody>
    </Screen>
  );
};

export default TeamAnalysisScreen;
