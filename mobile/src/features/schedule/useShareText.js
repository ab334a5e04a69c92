import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { useScheduleLabels } from './useScheduleLabels';

const ANSWER_SYMBOLS = { yes: '○', maybe: '△', no: '×' };

const joinLines = (...lines) => lines.filter(Boolean).join('\n');
const joinParagraphs = (...paragraphs) => paragraphs.filter(Boolean).join('\n\n');

/** Formats an event or a month as plain text for a chat. It leaves out who has paid. */
export const useShareText = () => {
  const { t } = useTranslation();
  const { formatDay, formatInstant, formatName, formatYen, joinParts } = useFormat();
  const { formatEventTime, formatTally, formatTitle } = useScheduleLabels();

  const formatPerson = ({ displayName, note }) => {
    const name = formatName(displayName);
    return note ? t('schedule.share.nameWithNote', { name, note }) : name;
  };

  const formatGroup = (label, people) =>
    people.length > 0 &&
    t('schedule.share.group', {
      label,
      names: people.map(formatPerson).join(t('schedule.share.nameSeparator')),
    });

  const formatAttendance = ({ tally, visitorCount }) =>
    joinParts(
      formatTally(tally),
      visitorCount > 0 && t('schedule.visitors.count', { count: visitorCount }),
    );

  // A list row, shown until the detail loads, has neither `roster` nor `visitors`.
  const formatAttendees = ({ roster = [], visitors = [] }) =>
    joinLines(
      ...Object.entries(ANSWER_SYMBOLS).map(([answer, symbol]) =>
        formatGroup(
          `${symbol} ${t(`schedule.answers.${answer}`)}`,
          roster.filter((member) => member.answer === answer),
        ),
      ),
      formatGroup(t('schedule.visitors.title'), visitors),
    );

  const formatEventText = (event) => {
    const { expense, responseDeadline, attendanceEnabled } = event;
    const summary = joinLines(
      formatTitle(event),
      formatEventTime(event, { withDay: true }),
      event.place,
    );
    if (event.cancelledAt) return joinParagraphs(summary, event.cancelReason);
    return joinParagraphs(
      joinLines(
        summary,
        expense && `${expense.label} ${formatYen(expense.amount)}`,
        attendanceEnabled &&
          responseDeadline &&
          t('schedule.answerBy', { time: formatInstant(responseDeadline) }),
      ),
      event.note,
      attendanceEnabled && joinLines(formatAttendance(event), formatAttendees(event)),
    );
  };

  const formatMonthEntry = (event) =>
    joinLines(
      formatEventTime(event, { withDay: true }),
      joinParts(formatTitle(event), event.cancelledAt ? event.cancelReason : event.place),
    );

  const formatMonthText = (name, month, events) =>
    joinParagraphs(
      t('schedule.share.monthHeading', { name, month: formatDay(month, 'yearMonth') }),
      ...events.map(formatMonthEntry),
    );

  return { formatEventText, formatMonthText };
};
