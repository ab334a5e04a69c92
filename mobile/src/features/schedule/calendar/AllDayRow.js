import { layOutAllDayEvents } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import EventBlock from './EventBlock';
import { GUTTER_WIDTH } from './HourLines';

// The half lane shows that the row scrolls.
const MAX_VISIBLE_LANES = 3.5;

const AllDayRow = ({ events, days }) => {
  const { t } = useTranslation();
  const blocks = layOutAllDayEvents(events, days);
  if (blocks.length === 0) return null;

  const isWide = days.length === 1;
  const laneHeight = isWide ? 36 : 26;
  const height = Math.max(...blocks.map(({ laneCount }) => laneCount)) * laneHeight;
  const toPercent = (dayCount) => `${(dayCount / days.length) * 100}%`;
  return (
    <ScrollView
      style={[styles.row, { maxHeight: MAX_VISIBLE_LANES * laneHeight }]}
      contentContainerStyle={styles.content}
    >
      <AppText aria-hidden variant="cell" color="secondary" centered style={styles.label}>
        {t('schedule.allDay')}
      </AppText>
      <View style={[styles.lanes, { height }]}>
        {blocks.map(({ event, from, to, lane }) => (
          <EventBlock
            key={event.id}
            event={event}
            isWide={isWide}
            frame={{
              top: lane * laneHeight,
              height: laneHeight,
              left: toPercent(from),
              width: toPercent(to - from),
            }}
          />
        ))}
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { flexDirection: 'row' },
  label: { width: GUTTER_WIDTH, paddingTop: 4 },
  lanes: { flex: 1 },
});

export default AllDayRow;
