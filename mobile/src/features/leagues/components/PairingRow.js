import { findResult } from '@takkyu/core/leagues/results.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Icon from '../../../components/Icon';
import PendingMark from '../../../components/PendingMark';
import PhraseRow from '../../../components/PhraseRow';
import Row from '../../../components/Row';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { spacing } from '../../../theme/tokens';
import { useLeagueLabels } from '../useLeagueLabels';

/** One `pairing` of `league`, with its result if it has one. `tableName` is optional. */
const PairingRow = ({ league, pairing, tableName, onPress }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const { getPlayerName, formatOutcome, formatForfeit, describePairing } = useLeagueLabels(league);
  const result = findResult(league.results, pairing);
  return (
    <Touchable
      aria-label={joinParts(describePairing(pairing), tableName)}
      onPress={onPress}
      style={styles.row}
    >
      <Column fill>
        <PhraseRow
          phrases={[
            getPlayerName(pairing.indexA),
            t('matches.versus'),
            getPlayerName(pairing.indexB),
          ]}
          gap="sm"
          variant="strong"
        />
        {result && !result.games && (
          <AppText variant="label" color="bad">
            {formatForfeit(result)}
          </AppText>
        )}
        <Row wrap>
          {tableName && (
            <AppText variant="detail" color="secondary">
              {tableName}
            </AppText>
          )}
          {result?.outboxItem && <PendingMark />}
        </Row>
      </Column>
      {result?.games && (
        <AppText variant="heading" scaling="compact">
          {formatOutcome(result, pairing.indexA)}
        </AppText>
      )}
      {!result && <Icon name="plus-circle-outline" color="accentText" />}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});

export default PairingRow;
