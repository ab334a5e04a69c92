import { useNavigation } from '@react-navigation/native';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import QueryList from '../../../components/QueryList';
import Sheet from '../../../components/Sheet';
import EventCard from '../components/EventCard';
import RefusedAnswerNotice from '../components/RefusedAnswerNotice';
import { useScheduleLabels } from '../useScheduleLabels';

/** Every event of `day`, including those that a month cell has no room for. */
const DaySheet = ({ query, day, today, events, onClose }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDayHeading } = useScheduleLabels();

  const addEvent = () => {
    onClose();
    navigation.navigate('EventEditor', { day });
  };

  return (
    <Sheet title={formatDayHeading(day, day === today)} onClose={onClose}>
      <RefusedAnswerNotice />
      <QueryList
        query={query}
        items={listAgendaRows(events, [day]).map(({ event }) => event)}
        renderItem={({ item }) => <EventCard event={item} onNavigate={onClose} />}
        emptyState={<AppText color="secondary">{t('calendar.empty.title')}</AppText>}
        ListFooterComponent={
          <Button
            variant="secondary"
            icon="calendar-plus"
            label={t('calendar.addEvent')}
            onPress={addEvent}
          />
        }
      />
    </Sheet>
  );
};

export default DaySheet;
