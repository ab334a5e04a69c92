import { addDays } from '@takkyu/core/common/dates.js';
import { listAgendaRows } from '@takkyu/core/schedule/layout.js';
import { useEffect, useRef, useState } from 'react';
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
import CompactCalendar from './CompactCalendar';
import EmptyAgenda from './EmptyAgenda';
import { listAgendaDays } from './periods';
import { useHasRoomForMonth } from './useHasRoomForMonth';

// Enough cards to fill a tall phone below the week strip.
const INITIAL_CARD_COUNT = 6;
// A month and one card. Banners above the view can leave it less, even in a tall window.
const MIN_PINNED_HEIGHT = 440;

const getRowKey = ({ event }) => event.id;

/** A compact month or week, by `unit`, above the events from `day` onwards. */
const ListView = ({ query, events, day, today, unit, swipe, onSelectDay }) => {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { formatDayHeading } = useScheduleLabels();
  const days = listAgendaDays(day);
  const nextDay = addDays(days.at(-1), 1);
  const filter = useUnansweredFilter(listAgendaRows(events, days).map(({ event }) => event));
  const [viewHeight, setViewHeight] = useState(Infinity);
  // Unless pinned, the calendar scrolls with the list, which would otherwise have no room.
  const isCalendarPinned = useHasRoomForMonth() && viewHeight >= MIN_PINNED_HEIGHT;
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [day, unit]);

  const calendar = (
    <CompactCalendar
      unit={unit}
      day={day}
      today={today}
      events={events}
      swipe={swipe}
      onSelectDay={onSelectDay}
    />
  );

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
        <Row style={index === 0 && styles.firstHeading}>
          <SectionLabel style={index === 0 && styles.firstLabel}>
            {formatDayHeading(row.day, row.day === today)}
          </SectionLabel>
          {index === 0 && filterChip}
        </Row>
      )}
      <EventCard event={row.event} />
    </Column>
  );

  const emptyState = filter.isActive ? (
    <Column gap="lg">
      <Row style={styles.firstHeading}>{filterChip}</Row>
      <AppText color="secondary" centered>
        {t('calendar.empty.answered')}
      </AppText>
    </Column>
  ) : (
    <Column style={styles.empty}>
      <EmptyAgenda days={days} unfilteredEvents={query.data} />
    </Column>
  );

  return (
    <Column fill onLayout={({ nativeEvent }) => setViewHeight(nativeEvent.layout.height)}>
      {isCalendarPinned && calendar}
      <QueryList
        ref={listRef}
        query={query}
        items={listAgendaRows(filter.events, days)}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        initialNumToRender={INITIAL_CARD_COUNT}
        hasFloatingButton
        emptyState={emptyState}
        ListHeaderComponent={isCalendarPinned ? null : calendar}
        ListHeaderComponentStyle={styles.listHeader}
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
    </Column>
  );
};

const styles = StyleSheet.create({
  empty: { paddingTop: spacing.sm },
  listHeader: { marginHorizontal: -spacing.lg, marginTop: -spacing.xs, marginBottom: spacing.xs },
  firstLabel: { flexGrow: 1, paddingVertical: spacing.sm },
  firstHeading: {
    minHeight: sizes.touchTarget,
    // A filter that does not fit goes above the heading, which stays next to its card.
    flexWrap: 'wrap-reverse',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 0,
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
    marginBottom: -spacing.sm,
  },
});

export default ListView;
