import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Column from '../../../components/Column';
import Row from '../../../components/Row';
import { spacing } from '../../../theme/tokens';
import { ANSWER_COLORS } from '../../schedule/answerAppearance';
import AnswerIcon from '../../schedule/components/AnswerIcon';
import { useScheduleLabels } from '../../schedule/useScheduleLabels';
import TableRow from './TableRow';

const TALLY_KEYS = Object.keys(ANSWER_COLORS);

/** Each event's tally. Its labels are also the legend of the symbols. */
const TotalsRow = ({ events, layout }) => {
  const { t } = useTranslation();
  const { formatTally } = useScheduleLabels();

  const renderCell = ({ label, tally }) => (
    <Column
      accessible
      role="group"
      aria-label={t('common.labelWithValue', { label, value: formatTally(tally) })}
      style={styles.cell}
    >
      {TALLY_KEYS.map((key) => (
        <AppText
          key={key}
          variant="badge"
          color={tally[key] > 0 ? ANSWER_COLORS[key] : 'secondary'}
          centered
          scaling="compact"
        >
          {tally[key]}
        </AppText>
      ))}
    </Column>
  );

  return (
    <TableRow isHeading events={events} layout={layout} renderCell={renderCell}>
      {TALLY_KEYS.map((key) => (
        <Row key={key} gap="xs">
          <AnswerIcon answer={key} size={14} />
          <AppText variant="badge" color="secondary" scaling="compact">
            {t(`schedule.answers.${key}`)}
          </AppText>
        </Row>
      ))}
    </TableRow>
  );
};

const styles = StyleSheet.create({
  cell: { paddingVertical: spacing.sm },
});

export default TotalsRow;
