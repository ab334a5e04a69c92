import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Badge from '../../../components/Badge';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import Row from '../../../components/Row';
import { useFormat } from '../../../i18n/useFormat';
import DatesSheet from './DatesSheet';

/** `value` is the days of a new event, in ascending order. It is never empty. */
const DatesInput = ({ calendarId, value: days, onChange }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const openSheet = () => setIsOpen(true);

  const closeSheet = (selectedDays) => {
    setIsOpen(false);
    if (selectedDays.length > 0) onChange(selectedDays);
  };

  return (
    <>
      {days.length === 1 ? (
        <Button
          small
          variant="secondary"
          icon="calendar-multiple"
          label={t('schedule.series.addDates')}
          onPress={openSheet}
        />
      ) : (
        <Card highlighted onPress={openSheet}>
          <Row spread>
            <AppText variant="strong">
              {t('schedule.series.dateCount', { count: days.length })}
            </AppText>
            <Icon name="pencil" size={20} color="accentText" />
          </Row>
          <Row wrap gap="xs">
            {days.map((day) => (
              <Badge key={day} tone="text" label={formatDay(day, 'weekdayMonthDay')} />
            ))}
          </Row>
        </Card>
      )}
      {isOpen && <DatesSheet calendarId={calendarId} initialDays={days} onClose={closeSheet} />}
    </>
  );
};

export default DatesInput;
