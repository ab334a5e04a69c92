import { getMonthRange, getPeriodRange, PERIOD_KINDS } from '@takkyu/core/common/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../utils/useClock';
import Column from './Column';
import DateRangeInput from './form/DateRangeInput';
import SegmentedControl from './SegmentedControl';

/** State for a PeriodFilter. `range` is the inclusive `{from, to}` to query. */
export const usePeriod = () => {
  const today = useToday();
  const [period, setPeriod] = useState({ kind: 'all', ...getMonthRange(today) });
  return { period, setPeriod, range: getPeriodRange(period, today) };
};

const PeriodFilter = ({ period, onChange }) => {
  const { t } = useTranslation();
  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('common.period')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`common.periods.${value}`) }))}
        value={period.kind}
        onChange={(kind) => onChange({ ...period, kind })}
      />
      {period.kind === 'range' && (
        <DateRangeInput value={period} onChange={(range) => onChange({ ...period, ...range })} />
      )}
    </Column>
  );
};

export default PeriodFilter;
