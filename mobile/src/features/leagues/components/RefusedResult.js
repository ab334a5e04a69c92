import { findResult } from '@takkyu/core/leagues/results.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import ErrorText from '../../../components/ErrorText';
import { useFeedback } from '../../../components/FeedbackProvider';
import SectionLabel from '../../../components/SectionLabel';
import { useAccount } from '../../../services/context';
import MatchCard from '../../matches/components/MatchCard';
import { useLeagueLabels } from '../useLeagueLabels';

/** A queued `result` that the server refused, under the result that was recorded first. */
const RefusedResult = ({ league, result }) => {
  const { t } = useTranslation();
  const { outbox } = useAccount();
  const { showError } = useFeedback();
  const { describePairing, getPlayerName } = useLeagueLabels(league);
  return (
    <Column gap="sm">
      {findResult(league.results, result) && (
        <Card highlighted accessible>
          <SectionLabel color="accentText">{t('leagues.firstResult')}</SectionLabel>
          <AppText variant="strong">{describePairing(result)}</AppText>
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
