import { getMonthRange } from '@takkyu/core/common/periods.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import DateTimeInput from '../../../components/form/DateTimeInput';
import IconButton from '../../../components/IconButton';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import { useToday } from '../../../utils/useClock';
import SegmentedInput from '../../fees/components/SegmentedInput';

const YearStepper = ({ year, statement, onChange }) => {
  const { t } = useTranslation();
  const { formatDay, formatRange } = useFormat();
  return (
    <>
      <IconButton
        icon="chevron-left"
        label={t('books.previousYear')}
        onPress={() => onChange({ year: year - 1 })}
      />
      <Column fill centered accessible>
        <AppText variant="heading" centered>
          {t('books.fiscalYear', { year })}
        </AppText>
        {statement && (
          <AppText variant="caption" color="secondary" centered>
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
    </>
  );
};

/** Moving one bound past the other moves both. */
const RangeInputs = ({ range: { from, to }, onChange }) => {
  const { t } = useTranslation();
  return (
    <>
      <Column fill>
        <DateTimeInput
          label={t('common.from')}
          value={from}
          onChange={(day) => onChange({ from: day, to: day > to ? day : to })}
        />
      </Column>
      <Column fill>
        <DateTimeInput
          label={t('common.to')}
          value={to}
          onChange={(day) => onChange({ from: day < from ? day : from, to: day })}
        />
      </Column>
    </>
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
      <Row>
        {kind === 'range' && <RangeInputs range={period} onChange={onChange} />}
        {year ? <YearStepper year={year} statement={statement} onChange={onChange} /> : null}
      </Row>
    </Column>
  );
};

export default BooksPeriodPicker;
