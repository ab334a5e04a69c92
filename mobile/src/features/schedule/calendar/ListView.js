import { addDays } from '@takkyu/core/common/dates.js';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Button from '../../../components/Button';
import Chip from '../../../components/Chip';
import Column from '../../../components/Column';
import QueryList from '../../../components/QueryList';
import Row from '../../../components/Row';
import SectionLabel from '../../../components/SectionLabel';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, spacing } from '../../../theme/tokens';
import EventCard from '../components/EventCard';
import { useScheduleLabels } from '../useScheduleLabels';
import { useUnansweredFilter } from '../useUnansweredFilter';
import CollapsibleGrid from './CollapsibleGrid';
import EmptyAgenda from './EmptyAgenda';
import { listAgendaDays } from './periods';

// Enough cards to fill a tall phone below the week strip.
const INITIAL_CARD_COUNT = 6;

const getRowKey = ({ event }) => event.id;

/** A compact month or week, by `unit`, above the events from `day` onwards. */
const ListView = ({ query, events, day, today, unit, swipe, onSelectDay }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { formatDayHeading } = useScheduleLabels();
  const days = listAgendaDays(day);
  const nextDay = addDays(days.at(-1), 1);
  const filter = useUnansweredFilter(listAgendaRows(events, days).map(({ event }) => event));

  const filterChip = (filter.isActive || filter.unansweredCount > 0) && (
    <Chip
      role="checkbox"
      aria-checked={filter.isActive}
      selected={filter.isActive}
      icon="filter-variant"
      label={t('calendar.unanswered', { total: filter.unansweredCount })}
      onPress={filter.toggleFilter}
    />
  );

  // The filter shares the first heading's line, which keeps its height when the filter disappears.
  const renderRow = ({ item: row, index }) => (
    <Column gap="sm">
      {row.isFirstOfDay && (
        <Row spread style={index === 0 && styles.firstHeading}>
          <SectionLabel>{formatDayHeading(row.day, row.day === today)}</SectionLabel>
          {index === 0 && <Column>{filterChip}</Column>}
        </Row>
      )}
      <EventCard event={row.event} />
    </Column>
  );

  const emptyState = filter.isActive ? (
    <Row spread>
      <AppText color="secondary">{t('calendar.empty.answered')}</AppText>
      {filterChip}
    </Row>
  ) : (
    <Column style={styles.empty}>
      <EmptyAgenda days={days} unfilteredEvents={query.data} />
    </Column>
  );

  return (
    <>
      <CollapsibleGrid
        isExpanded={unit === 'month'}
        swipe={swipe}
        day={day}
        selectedDay={day}
        today={today}
        events={events}
        onDayPress={onSelectDay}
      />
      <QueryList
        key={day}
        query={query}
        items={listAgendaRows(filter.events, days)}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_CARD_COUNT}
        hasFloatingButton
        emptyState={emptyState}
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

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.sm },
  firstHeading: { minHeight: sizes.touchTarget, marginTop: -spacing.xs, marginBottom: -spacing.sm },
});

export default ListView;
