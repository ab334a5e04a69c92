import { createAnswerSender } from './answers';
import { startScheduleCache } from './offlineCache';
import { scheduleSlice } from './scheduleSlice';
import EventDetailScreen from './screens/EventDetailScreen';
import EventEditorScreen from './screens/EventEditorScreen';
import ScheduleScreen from './screens/ScheduleScreen';

export const schedule = {
  tab: {
    name: 'Schedule',
    component: ScheduleScreen,
    labelKey: 'schedule.title',
    icon: 'calendar-month',
  },
  screens: { EventDetail: EventDetailScreen, EventEditor: EventEditorScreen },
  slices: [scheduleSlice],
  createSenders: (context) => ({ answer: createAnswerSender(context) }),
  startService: startScheduleCache,
};
