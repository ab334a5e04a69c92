import { useNavigation } from '@react-navigation/native';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { useScrollProps } from '../../../components/useScrollProps';
import EventCard from '../components/EventCard';
import RefusedAnswerNotice from '../components/RefusedAnswerNotice';
import { useScheduleLabels } from '../useScheduleLabels';

/** Every event of `day`, including those that a month cell has no room for. */
const DaySheet = ({ day, today, events, onClose }) => {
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
      <FlatList
        {...useScrollProps()}
        data={listAgendaRows(events, [day]).map(({ event }) => event)}
        renderItem={({ item }) => <EventCard event={item} onNavigate={onClose} />}
        ListEmptyComponent={<AppText color="secondary">{t('calendar.empty.title')}</AppText>}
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
