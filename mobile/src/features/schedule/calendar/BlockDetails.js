import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Row from '../../../components/Row';
import { useTheme } from '../../../theme/theme';
import { spacing } from '../../../theme/tokens';
import { useOwnPendingAnswer } from '../answers';
import TallyText from '../components/TallyText';
import { useScheduleLabels } from '../useScheduleLabels';

const LINE_HEIGHT = 20;

/** The text of a wide timeline block, limited to the whole lines that fit in `height`. */
const BlockDetails = ({ event: row, height, color, titleStyle }) => {
  const { textScales } = useTheme();
  const { formatCancellation, formatEventTime } = useScheduleLabels();
  const { event } = useOwnPendingAnswer(row);
  const lineHeight = LINE_HEIGHT * textScales.compact;
  const lineCount = Math.floor(height / lineHeight);
  const textProps = { variant: 'detail', color, scaling: 'compact', style: styles.text };

  return (
    <View style={[styles.frame, { maxHeight: lineCount * lineHeight }]}>
      <AppText
        {...textProps}
        variant="label"
        numberOfLines={Math.ceil(lineCount / 2)}
        style={[styles.text, titleStyle]}
      >
        {event.title}
      </AppText>
      <Row wrap style={styles.timeAndPlace}>
        {!event.allDay && <AppText {...textProps}>{formatEventTime(event)}</AppText>}
        {event.place ? (
          <AppText {...textProps} numberOfLines={1}>
            {event.place}
          </AppText>
        ) : null}
      </Row>
      {event.cancelledAt && <AppText {...textProps}>{formatCancellation(event)}</AppText>}
      {!event.cancelledAt && event.tally && <TallyText event={event} isNarrow {...textProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { paddingHorizontal: spacing.sm, overflow: 'hidden' },
  timeAndPlace: { gap: 0, columnGap: spacing.sm },
  text: { maxWidth: '100%', flexShrink: 0, lineHeight: LINE_HEIGHT },
});

export default BlockDetails;
