import { handlesFees } from '@takkyu/core/teams/roles.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useFormat } from '../../../i18n/useFormat';
import BalanceCard from './BalanceCard';

/** `teams` are the teams that `summary` covers. The user's roles in them select the wording. */
const FeeSummaryCard = ({ summary, teams }) => {
  const { t } = useTranslation();
  const { formatYen } = useFormat();
  const managedTeamCount = teams.filter(({ role }) => handlesFees(role)).length;
  const scope = managedTeamCount > 0 ? 'team' : 'own';
  const stats = [
    { label: t('fees.summary.upcoming'), value: formatYen(summary.upcoming) },
    {
      label: t(`fees.summary.${scope}.collected`),
      value: formatYen(summary.collected),
      color: 'good',
    },
  ];

  return (
    <BalanceCard
      label={t(`fees.summary.${scope}.outstanding`)}
      amount={summary.outstanding}
      stats={stats}
    >
      {scope === 'team' && managedTeamCount < teams.length && (
        <AppText variant="caption" color="secondary" scaling="compact" centered>
          {t('fees.summary.mixedRoles')}
        </AppText>
      )}
    </BalanceCard>
  );
};

export default FeeSummaryCard;
