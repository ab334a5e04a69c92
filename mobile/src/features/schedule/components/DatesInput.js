import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { useFormat } from '../../../i18n/useFormat';
import DatesSheet from './DatesSheet';

/** `value` is the days of a new event, in ascending order. It is never empty. */
const DatesInput = ({ calendarId, value: days, onChange }) => {
  const { t } = useTranslation();
  const { formatDay, joinParts } = useFormat();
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
          <ListRow
            title={t('schedule.series.dateCount', { count: days.length })}
            subtitle={joinParts(...days.map((day) => formatDay(day)))}
            trailing={<Icon name="pencil" size={20} color="accentText" />}
          />
        </Card>
      )}
      {isOpen && <DatesSheet calendarId={calendarId} initialDays={days} onClose={closeSheet} />}
    </>
  );
};

export default DatesInput;
