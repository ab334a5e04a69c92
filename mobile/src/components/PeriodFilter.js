import { getMonthRange, getPeriodRange, PERIOD_KINDS } from '@takkyu/core/common/periods.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../utils/useClock';
import Column from './Column';
import EqualColumns from './EqualColumns';
import DateTimeInput from './form/DateTimeInput';
import SegmentedControl from './SegmentedControl';

/** State for a PeriodFilter. `range` is the inclusive `{from, to}` to query. */
export const usePeriod = (initialKind = 'all') => {
  const today = useToday();
  const [period, setPeriod] = useState({ kind: initialKind, ...getMonthRange(today) });
  return { period, setPeriod, range: getPeriodRange(period, today) };
};

const PeriodFilter = ({ period, onChange }) => {
  const { t } = useTranslation();
  // Moving one bound past the other moves both, which keeps from <= to.
  const setFrom = (from) => onChange({ ...period, from, to: from > period.to ? from : period.to });
  const setTo = (to) => onChange({ ...period, to, from: to < period.from ? to : period.from });

  return (
    <Column gap="sm">
      <SegmentedControl
        label={t('common.period')}
        options={PERIOD_KINDS.map((value) => ({ value, label: t(`common.periods.${value}`) }))}
        value={period.kind}
        onChange={(kind) => onChange({ ...period, kind })}
      />
      {period.kind === 'range' && (
        <EqualColumns>
          <DateTimeInput label={t('common.from')} value={period.from} onChange={setFrom} />
          <DateTimeInput label={t('common.to')} value={period.to} onChange={setTo} />
        </EqualColumns>
      )}
    </Column>
  );
};

export default PeriodFilter;
