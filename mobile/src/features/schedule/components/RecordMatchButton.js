import { useNavigation } from '@react-navigation/native';
import { isDayInRange } from '@takkyu/core/common/periods.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import { useToday } from '../../../utils/useClock';

/** Opens the match editor on today if `event` covers it, and otherwise on the event's first day. */
const RecordMatchButton = ({ event }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { firstDay, lastDay } = getEventDays(event);
  const date = isDayInRange(today, { from: firstDay, to: lastDay }) ? today : firstDay;
  const preset = { teamId: event.teamId, eventId: event.id, eventTitle: event.title, date };
  return (
    <Button
      small
      variant="secondary"
      icon="table-tennis"
      label={t('schedule.recordMatch')}
      onPress={() => navigation.navigate('MatchEditor', { preset })}
    />
  );
};

export default RecordMatchButton;
