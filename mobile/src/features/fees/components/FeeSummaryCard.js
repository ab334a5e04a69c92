import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Column from '../../../components/Column';
import SectionLabel from '../../../components/SectionLabel';
import StatRow from '../../../components/StatRow';
import { useFormat } from '../../../i18n/useFormat';
import { createStylesHook } from '../../../theme/theme';
import { radii, spacing } from '../../../theme/tokens';

/** `teams` are the teams that `summary` covers. The user's roles in them select the wording. */
const FeeSummaryCard = ({ summary, teams }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const styles = useStyles();
  const managedTeamCount = teams.filter(({ role }) => handlesFees(role)).length;
  const scope = managedTeamCount > 0 ? 'team' : 'own';
  const stats = [
    {
      label: t(`fees.summary.${scope}.collected`),
      value: formatYen(summary.collected),
      color: 'good',
    },
    { label: t(`fees.summary.${scope}.unpaidCount`), value: summary.unpaidCount },
  ];

  return (
    <Card style={styles.card}>
      <Column centered accessible>
        <SectionLabel>{t(`fees.summary.${scope}.outstanding`)}</SectionLabel>
        <AppText variant="hero" compact numberOfLines={1} adjustsFontSizeToFit>
          {formatYen(summary.outstanding)}
        </AppText>
      </Column>
      <StatRow stats={stats} style={styles.stats} />
      {scope === 'team' && managedTeamCount < teams.length && (
        <AppText variant="caption" color="secondary" centered>
          {t('fees.summary.mixedRoles')}
        </AppText>
      )}
    </Card>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  card: { paddingVertical: spacing.lg, borderRadius: radii.lg },
  stats: { padding: spacing.sm, borderRadius: radii.md, backgroundColor: colors.raised },
}));

export default FeeSummaryCard;
