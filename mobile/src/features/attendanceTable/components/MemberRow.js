import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Icon from '../../../components/Icon';
import Touchable from '../../../components/Touchable';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import { spacing } from '../../../theme/tokens';
import { ROW_HEIGHT } from '../useColumnLayout';
import AnswerIcon from './AnswerIcon';
import TableRow from './TableRow';

/** Without `onSelectCell({member, event, answer})`, the cells are read-only. */
const MemberRow = ({ row, events, layout, pendingAnswers, onSelectCell }) => {
  const { t } = useTranslation();
  const { formatName, joinParts } = useFormat();
  const isOwnRow = useAccount().userId === row.userId;
  const { ratePercent, yesCount, eventCount } = row;
  const name = formatName(row.displayName);

  const renderCell = (event, index) => {
    const answer = row.cells[index];
    const isPending = pendingAnswers.some(
      ({ eventId, userId }) => eventId === event.id && userId === row.userId,
    );
    const answerLabel = answer ? t(`schedule.answers.${answer}`) : t('attendanceTable.notJoined');
    const label = joinParts(name, event.label, answerLabel, isPending && t('common.pending'));
    const Cell = onSelectCell ? Touchable : View;
    const cellProps = onSelectCell
      ? { onPress: () => onSelectCell({ member: row, event, answer }) }
      : { accessible: true, role: 'img' };
    return (
      <Cell aria-label={label} style={styles.cell} {...cellProps}>
        {answer && <AnswerIcon answer={answer} size={answer === 'noReply' ? 16 : 24} />}
        {isPending && (
          <View style={styles.pendingMark}>
            <Icon name="clock-outline" size={12} color="secondary" />
          </View>
        )}
      </Cell>
    );
  };

  return (
    <TableRow events={events} layout={layout} renderCell={renderCell} style={styles.row}>
      <AppText variant="label" color={isOwnRow ? 'accentText' : 'text'} compact numberOfLines={1}>
        {name}
      </AppText>
      {ratePercent !== null && (
        <AppText variant="caption" color="secondary" compact numberOfLines={1}>
          {t('attendanceTable.rate', { ratePercent, yesCount, eventCount })}
        </AppText>
      )}
    </TableRow>
  );
};

const styles = StyleSheet.create({
  row: { height: ROW_HEIGHT },
  cell: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pendingMark: { position: 'absolute', top: spacing.xs, left: '50%', marginLeft: spacing.md },
});

export default memo(MemberRow);
