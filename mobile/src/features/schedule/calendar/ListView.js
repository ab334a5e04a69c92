import { addDays } from '@takkyu/core/common/dates.js';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import Button from '../../../components/Button';
import Column from '../../../components/Column';
import QueryList from '../../../components/QueryList';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import EventCard from '../components/EventCard';
import { useScheduleLabels } from '../useScheduleLabels';
import DotCell from './DotCell';
import EmptyAgenda from './EmptyAgenda';
import GridCard from './GridCard';
import MonthGrid from './MonthGrid';
import { listAgendaDays } from './periods';
import WeekStrip from './WeekStrip';

const getRowKey = ({ event }) => event.id;

/** A compact month or week, by `unit`, above the events from `day` onwards. */
const ListView = ({ query, events, day, today, unit, swipe, onSelectDay }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { formatDayHeading } = useScheduleLabels();
  const days = listAgendaDays(day);
  const nextDay = addDays(days.at(-1), 1);
  const gridProps = { day, selectedDay: day, today, events, onDayPress: onSelectDay };

  const renderRow = ({ item: row }) => (
    <Column gap="sm">
      {row.isFirstOfDay && (
        <SectionLabel>{formatDayHeading(row.day, row.day === today)}</SectionLabel>
      )}
      <EventCard event={row.event} />
    </Column>
  );

  return (
    <>
      <GridCard swipe={swipe}>
        {unit === 'month' ? (
          <MonthGrid {...gridProps} dayComponent={DotCell} />
        ) : (
          <WeekStrip {...gridProps} />
        )}
      </GridCard>
      <QueryList
        key={day}
        query={query}
        items={listAgendaRows(events, days)}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        hasFloatingButton
        emptyState={<EmptyAgenda days={days} unfilteredEvents={query.data} />}
        ListFooterComponent={
          query.data && (
            <Button
              small
              variant="text"
              label={t('calendar.showFrom', { day: formatDay(nextDay) })}
              onPress={() => onSelectDay(nextDay)}
            />
          )
        }
      />
    </>
  );
};

export default ListView;
