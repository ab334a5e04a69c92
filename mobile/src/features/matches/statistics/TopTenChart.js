import { useTranslation } from 'react-i18next';
import BarChart from '../../../components/BarChart';
import Card from '../../../components/Card';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { formatWinRate, getWinPercent } from '../figures';
import { splitName } from '../splitName';

const BAR_COUNT = 10;

const TopTenChart = ({ rows }) => {
  const { t } = useTranslation();
  const { joinParts } = useFormat();
  const bars = rows.slice(0, BAR_COUNT).map((row) => ({
    key: row.userId,
    label: splitName(row.displayName)[0],
    value: getWinPercent(row),
    valueText: getWinPercent(row),
    description: joinParts(row.displayName, formatWinRate(row)),
    highlighted: row.rank === 1,
  }));
  return (
    <Card>
      <SectionLabel>{t('records.rankings.topTen')}</SectionLabel>
      <BarChart bars={bars} maxValue={100} />
    </Card>
  );
};

export default TopTenChart;
