import { layOutAllDayEvents } from '@takkyu/core/schedule/layout.js';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import { sizes } from '../../../theme/tokens';
import EventBlock from './EventBlock';
import { useGutterWidth } from './HourLines';

const LANE_HEIGHT = sizes.touchTarget;

const AllDayRow = ({ events, days, isWeek }) => {
  const { t } = useTranslation();
  const gutterWidth = useGutterWidth({ isWeek });
  const blocks = layOutAllDayEvents(events, days);
  if (blocks.length === 0) return null;

  const height = Math.max(...blocks.map(({ laneCount }) => laneCount)) * LANE_HEIGHT;
  const toPercent = (dayCount) => `${(dayCount / days.length) * 100}%`;
  return (
    <ScrollView style={styles.row} contentContainerStyle={styles.content}>
      <AppText
        aria-hidden
        variant="cell"
        color="secondary"
        centered
        style={[styles.label, { width: gutterWidth }]}
      >
        {t('schedule.allDay')}
      </AppText>
      <View style={[styles.lanes, { height }]}>
        {blocks.map(({ event, from, to, lane }) => (
          <EventBlock
            key={event.id}
            event={event}
            isWide={!isWeek}
            frame={{
              top: lane * LANE_HEIGHT,
              height: LANE_HEIGHT,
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
  row: { maxHeight: '40%', flexGrow: 0, flexShrink: 0 },
  content: { flexDirection: 'row' },
  label: { paddingTop: 4 },
  lanes: { flex: 1 },
});

export default AllDayRow;
