import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { toHours } from '../figures';

const PracticeChart = ({ months }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const maxMinutes = Math.max(...months.map(({ minutes }) => minutes));
  const bars = months.map(({ month, minutes }, index) => ({
    key: month,
    label: formatDay(month, 'month'),
    value: minutes,
    valueText: toHours(minutes),
    description: joinParts(
      formatDay(month, 'month'),
      t('records.hours', { hours: toHours(minutes) }),
    ),
    highlighted: index === months.length - 1,
  }));
  return (
    <Card>
      <SectionLabel>{t('records.practiceByMonth')}</SectionLabel>
      {maxMinutes > 0 && <BarChart bars={bars} maxValue={maxMinutes} />}
      <AppText variant="caption" color="secondary">
        {t('records.practiceHint')}
      </AppText>
    </Card>
  );
};

export default PracticeChart;
