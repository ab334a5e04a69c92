import { findResult } from '@takkyu/core/leagues/results.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import DetailLine from '../../../components/DetailLine';
import { useFeedback } from '../../../components/FeedbackProvider';
import Header from '../../../components/Header';
import IconButton from '../../../components/IconButton';
import Screen from '../../../components/Screen';
import ScrollBody from '../../../components/ScrollBody';
import SegmentedControl from '../../../components/SegmentedControl';
import { useDevice } from '../../../services/context';
import CrossTable from '../components/CrossTable';
import DeleteLeagueButton from '../components/DeleteLeagueButton';
import LeaguePlaceholder from '../components/LeaguePlaceholder';
import OrderOfPlay from '../components/OrderOfPlay';
import PairingSheet from '../components/PairingSheet';
import RefusedResult from '../components/RefusedResult';
import Standings from '../components/Standings';
import { useLeague } from '../queries';
import { useWithQueuedResults } from '../queuedResults';
import { useLeagueLabels } from '../useLeagueLabels';
import { usePairingActions } from '../usePairingActions';

const VIEWS = ['table', 'order'];

const LeagueContent = ({ query }) => {
  const { t } = useTranslation();
  const { shareText } = useDevice();
  const { showError } = useFeedback();
  const league = useWithQueuedResults(query.data);
  const { title, subtitle, progress, formatShareText } = useLeagueLabels(league);
  const { openResult } = usePairingActions(league);
  const [view, setView] = useState('table');
  const [selectedPairing, setSelectedPairing] = useState(null);
  const hasResults = league.results.length > 0;

  const openPairing = (pairing) => {
    const result = findResult(league.results, pairing);
    if (result) openResult(result);
    else setSelectedPairing(pairing);
  };

  return (
    <Screen offlineMessage={t('matches.offline')}>
      <Header title={title} subtitle={subtitle}>
        {hasResults && (
          <IconButton
            icon="share-variant"
            label={t('leagues.share')}
            onPress={() => shareText(formatShareText()).catch(showError)}
          />
        )}
      </Header>
      <ScrollBody onRefresh={query.refetch}>
        {league.refusedResults.map((result) => (
          <RefusedResult
            key={result.id}
            league={league}
            result={result}
            onPressPairing={openPairing}
          />
        ))}
        <SegmentedControl
          label={t('leagues.view')}
          options={VIEWS.map((value) => ({ value, label: t(`leagues.views.${value}`) }))}
          value={view}
          onChange={setView}
        />
        <DetailLine
          parts={[
            t('scoreboard.bestOf', { bestOf: league.bestOf }),
            hasResults ? progress : t('leagues.recordHint'),
          ]}

          scaling="compact"
        />
        {view === 'table' ? (
          <>
            <CrossTable league={league} onPressPairing={openPairing} />
            {hasResults && <Standings league={league} />}
          </>
        ) : (
          <OrderOfPlay league={league} onPressPairing={openPairing} />
        )}
        <DeleteLeagueButton league={league} />
      </ScrollBody>
      {selectedPairing && (
        <PairingSheet
          league={league}
          pairing={selectedPairing}
          onClose={() => setSelectedPairing(null)}
        />
      )}
    </Screen>
  );
};

const LeagueScreen = ({ route }) => {
  const query = useLeague(route.params.leagueId);
  return query.data ? <LeagueContent query={query} /> : <LeaguePlaceholder query={query} />;
};

export default LeagueScreen;
