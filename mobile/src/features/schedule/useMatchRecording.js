import { useNavigation } from '@react-navigation/native';
import { isDayInRange } from '@takkyu/core/common/periods.js';
import { getEventDays } from '@takkyu/core/schedule/layout.js';
import { useToday } from '../../utils/useClock';

/**
 * `openMatchEditor(event)` presets today if the event covers it, and otherwise its first day.
 * `isUpcoming(event)` is true before that first day.
 */
export const useMatchRecording = () => {
  const navigation = useNavigation();
  const today = useToday();

  const openMatchEditor = (event) => {
    const { firstDay, lastDay } = getEventDays(event);
    const date = isDayInRange(today, { from: firstDay, to: lastDay }) ? today : firstDay;
    const preset = { teamId: event.teamId, eventId: event.id, eventTitle: event.title, date };
    navigation.navigate('MatchEditor', { preset });
  };

  return { openMatchEditor, isUpcoming: (event) => today < getEventDays(event).firstDay };
};
