import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../components/AppText';
import { useFormat } from '../../../i18n/useFormat';
import { useAccount } from '../../../services/context';
import AnswerCell from './AnswerCell';
import TableRow from './TableRow';

/** Without `onSelectCell({member, event, answer})`, the cells are read-only. */
const MemberRow = ({ row, events, layout, pendingAnswers, onSelectCell }) => {
  const { t } = useTranslation();
  const { formatName, joinParts } = useFormat();
  const isOwnRow = useAccount().userId === row.userId;
  const { ratePercent, yesCount, eventCount } = row;
  const name = formatName(row.displayName);

  const formatAnswer = (answer) =>
    answer ? t(`schedule.answers.${answer}`) : t('attendanceTable.notJoined');
  const isPending = (event) =>
    pendingAnswers.some(({ eventId, userId }) => eventId === event.id && userId === row.userId);

  const renderCell = (event, index) => (
    <AnswerCell
      member={row}
      event={event}
      answer={row.cells[index]}
      statusLabel={joinParts(
        formatAnswer(row.cells[index]),
        isPending(event) && t('common.pending'),
      )}
      isPending={isPending(event)}
      onSelect={onSelectCell}
    />
  );

  return (
    <TableRow
      events={events}
      layout={layout}
      renderCell={renderCell}
      style={{ height: layout.rowHeight }}
    >
      <AppText
        variant="label"
        color={isOwnRow ? 'accentText' : 'text'}
        scaling="compact"
        numberOfLines={1}
      >
        {name}
      </AppText>
      {ratePercent !== null && (
        <AppText variant="caption" color="secondary" scaling="compact" numberOfLines={1}>
          {t('attendanceTable.rate', { ratePercent, yesCount, eventCount })}
        </AppText>
      )}
    </TableRow>
  );
};

export default memo(MemberRow);
