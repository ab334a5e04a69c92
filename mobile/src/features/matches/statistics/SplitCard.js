import { getSampleSize, hasEnoughSamples } from '@takkyu/core/matches/splits.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import PhraseRow from '../../../components/PhraseRow';
import ProgressBar from '../../../components/ProgressBar';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { formatWinRate } from '../figures';
import { useMatchLabels } from '../useMatchLabels';

/** Win rates with their sample sizes. A split is `{key, wins, losses, names?}`. */
const SplitCard = ({ title, splits, emptyMessage }) => {
  const { t } = useTranslation();
  const { formatSplitName, formatSample } = useMatchLabels();
  return (
    <Card>
      <SectionLabel>{title}</SectionLabel>
      <Column gap="lg">
        {splits.length === 0 && (
          <AppText variant="detail" color="secondary">
            {emptyMessage}
          </AppText>
        )}
        {splits.map((split) => (
          <Column key={split.key} accessible>
            <PhraseRow
              phrases={split.names ?? [formatSplitName(split)]}
              separator={t('matches.pairSeparator')}
              variant="strong"
            />
            <Row spread wrap gap="xs">
              <AppText variant="caption" color="secondary">
                {formatSample(split)}
              </AppText>
              {hasEnoughSamples(split) ? (
                <AppText variant="smallFigure" color="accentText" scaling="compact">
                  {formatWinRate(split)}
                </AppText>
              ) : (
                <Badge label={t('records.tooFew')} />
              )}
            </Row>
            {hasEnoughSamples(split) && (
              <Row>
                <ProgressBar value={split.wins} max={getSampleSize(split)} />
              </Row>
            )}
          </Column>
        ))}
      </Column>
    </Card>
  );
};

export default SplitCard;
