import { findResult } from '@takkyu/core/leagues/results.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import { useFeedback } from '../../../components/FeedbackProvider';
import SectionLabel from '../../../components/SectionLabel';
import { useAccount } from '../../../services/context';
import MatchCard from '../../matches/components/MatchCard';
import { useLeagueLabels } from '../useLeagueLabels';
import PairingRow from './PairingRow';

/** A queued `result` that the server refused, under the result that was recorded first. */
const RefusedResult = ({ league, result, onPressPairing }) => {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  const { getPlayerName } = useLeagueLabels(league);
  return (
    <Column gap="sm">
      {findResult(league.results, result) && (
        <Card highlighted>
          <SectionLabel color="accentText">{t('leagues.firstResult')}</SectionLabel>
          <PairingRow league={league} pairing={result} onPress={() => onPressPairing(result)} />
        </Card>
      )}
      {result.games ? (
        <MatchCard match={result} />
      ) : (
        <Card>
          <ErrorText
            message={t('leagues.forfeit.refused', { name: getPlayerName(result.indexB) })}
          />
          <Button
            small
            variant="secondary"
            label={t('common.close')}
            onPress={() => outbox.discardItem(result.outboxItem).catch(showError)}
          />
        </Card>
      )}
    </Column>
  );
};

export default RefusedResult;
