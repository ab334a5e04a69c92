import { useTranslation } from 'react-i18next';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { formatWinRate, getWinPercent } from '../figures';
import { useMatchLabels } from '../useMatchLabels';

const WinRateChart = ({ months }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
  const { formatSample } = useMatchLabels();
  const bars = months.map(({ month, ...totals }, index) => ({
    key: month,
    label: formatDay(month, 'month'),
    captions: [t('records.wins', totals), t('records.losses', totals)],
    value: getWinPercent(totals) ?? 0,
    valueText: formatWinRate(totals),
    description: joinParts(formatDay(month, 'month'), formatSample(totals)),
    highlighted: index === months.length - 1,
  }));
  return (
    <Card>
      <SectionLabel>{t('records.winRateByMonth')}</SectionLabel>
      <BarChart bars={bars} maxValue={100} />
    </Card>
  );
};

export default WinRateChart;
