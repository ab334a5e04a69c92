import AppText from '../../../components/AppText';
import { useScheduleLabels } from '../useScheduleLabels';
import GridCard from './GridCard';
import Timeline from './Timeline';
import WeekStrip from './WeekStrip';

const HOUR_HEIGHT = 68;

const DayView = ({ query, events, day, today, swipe, onSelectDay }) => {
  const holidayName = useScheduleLabels().getHolidayName(day);
  return (
    <>
      <GridCard swipe={swipe}>
        <WeekStrip
          day={day}
          selectedDay={day}
          today={today}
          events={events}
          onDayPress={onSelectDay}
        />
      </GridCard>
      {holidayName && (
        <AppText variant="label" color="bad" centered scaling="compact">
          {holidayName}
        </AppText>
      )}
      <Timeline
        query={query}
        events={events}
        days={[day]}
        today={today}
        hourHeight={HOUR_HEIGHT}
        swipe={swipe}
      />
    </>
  );
};

export default DayView;
