import { hasEnoughSamples, MIN_SAMPLE_SIZE } from '@takkyu/core/matches/splits.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { createStylesHook } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useMatchLabels } from '../useMatchLabels';

// Fits the longest playing style on one line in Japanese. Narrower cards are stacked.
const MIN_CARD_WIDTH = 172;

/** Names the strength and the weakness of `analysis`, from `analyzeResults`. */
const Highlights = ({ analysis: { splits, strength, weakness } }) => {
  const { t } = useTranslation();
  const { formatSplitName, formatSample } = useMatchLabels();
  const styles = useStyles();
  const hasSamples = splits.some(hasEnoughSamples);
  const emptyTitle = hasSamples ? t('records.noneClear') : t('records.tooFewMatches');
  const emptyHint = hasSamples
    ? t('records.noneClearHint')
    : t('records.tooFewHint', { min: MIN_SAMPLE_SIZE });

  const renderHighlight = (label, color, split) => (
    <Card accessible style={styles.card}>
      <SectionLabel color={color}>{label}</SectionLabel>
      <AppText variant="strong" color={split ? 'text' : 'secondary'}>
        {split ? formatSplitName(split) : emptyTitle}
      </AppText>
      <AppText variant="caption" color="secondary">
        {split ? formatSample(split) : emptyHint}
      </AppText>
    </Card>
  );

  return (
    <Row wrap>
      {renderHighlight(t('records.strength'), 'good', strength)}
      {renderHighlight(t('records.weakness'), 'bad', weakness)}
    </Row>
  );
};

const useStyles = createStylesHook(({ textScales }) => ({
  card: {
    flexGrow: 1,
    flexBasis: MIN_CARD_WIDTH * textScales.body,
    alignSelf: 'stretch',
    gap: 2,
    paddingRight: spacing.sm,
  },
}));

export default Highlights;
