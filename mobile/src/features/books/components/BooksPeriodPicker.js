import { getMonthRange } from '@takkyu/core/common/periods.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import DateRangeInput from '../../../components/form/DateRangeInput';
import SegmentedInput from '../../../components/form/SegmentedInput';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../utils/useClock';

const YearStepper = ({ year, statement, onChange }) => {
  const { t } = useTranslation();
  const { formatDay, formatRange } = useFormat();
  return (
    <Row gap="xs">
      <IconButton
        icon="chevron-left"
        label={t('books.previousYear')}
        onPress={() => onChange({ year: year - 1 })}
      />
      <Column fill centered accessible>
        <AppText variant="heading" scaling="compact" centered>
          {t('books.fiscalYear', { year })}
        </AppText>
        {statement && (
          <AppText variant="caption" color="secondary" scaling="compact" centered>
            {formatRange(
              formatDay(statement.from, 'yearMonth'),
              formatDay(statement.to, 'yearMonth'),
            )}
          </AppText>
        )}
      </Column>
      <IconButton
        icon="chevron-right"
        label={t('books.nextYear')}
        onPress={() => onChange({ year: year + 1 })}
      />
    </Row>
  );
};

/** `statement` is that of `period`, once loaded. Only the server knows the current fiscal year. */
const BooksPeriodPicker = ({ period, statement, onChange }) => {
  const { t } = useTranslation();
  const today = useToday();
  const kind = period.from ? 'range' : 'year';
  const year = period.year ?? statement?.year;
  const { from, to } = statement ?? getMonthRange(today);

  return (
    <Column gap="sm">
      <SegmentedInput
        hideLabel
        label={t('common.period')}
        options={['year', 'range']}
        getLabel={(option) => t(`books.periods.${option}`)}
        value={kind}
        onChange={(option) => onChange(option === 'range' ? { from, to } : {})}
      />
      {kind === 'range' && <DateRangeInput value={period} onChange={onChange} />}
      {year ? <YearStepper year={year} statement={statement} onChange={onChange} /> : null}
    </Column>
  );
};

export default BooksPeriodPicker;
