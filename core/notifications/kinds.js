const getEventTarget = ({ eventId }) => ({ type: 'event', id: eventId });
const getExpenseTarget = ({ expenseId }) => ({ type: 'expense', id: expenseId });

const formatEventBody = (event, { formatEventTime }) =>
  [formatEventTime(event), event.place].filter(Boolean).join('\n');

/**
 * The kinds of notice, for both the app and mail. Each function takes the notice's `data`, and a
 * body also takes the formatters in wording.js. Without `getTarget`, a kind opens no screen.
 */
export const NOTICE_KINDS = {
  eventCreated: {
    icon: 'calendar-plus',
    getTarget: getEventTarget,
    title: {
      en: ({ title }) => `Please reply: ${title}`,
      ja: ({ title }) => `「${title}」の出欠をお知らせください`,
    },
    body: { en: formatEventBody, ja: formatEventBody },
  },
  eventChanged: {
    icon: 'calendar-edit',
    getTarget: getEventTarget,
    title: {
      en: ({ title, change }) =>
        `New ${{ time: 'time', place: 'place', both: 'time and place' }[change]}: ${title}`,
      ja: ({ title, change }) =>
        `「${title}」の${{ time: '日時', place: '場所', both: '日時と場所' }[change]}が変わりました`,
    },
    body: { en: formatEventBody, ja: formatEventBody },
  },
  eventDeleted: {
    icon: 'calendar-remove',
    title: {
      en: ({ title }) => `Event deleted: ${title}`,
      ja: ({ title }) => `「${title}」の予定が削除されました`,
    },
    body: { en: formatEventBody, ja: formatEventBody },
  },
  // Scheduled by the phone, and never stored.
  eventReminder: {
    getTarget: getEventTarget,
    title: {
      en: ({ title }) => `Coming up: ${title}`,
      ja: ({ title }) => `「${title}」の予定があります`,
    },
    body: { en: formatEventBody, ja: formatEventBody },
  },
  unpaidFees: {
    icon: 'currency-jpy',
    getTarget: getExpenseTarget,
    title: {
      en: ({ label }) => `Unpaid fee: ${label}`,
      ja: ({ label }) => `「${label}」のお支払いがまだです`,
    },
    body: {
      en: ({ amount, dueDate, otherCount }, { formatDay, formatYen }) =>
        `${formatYen(amount)}, due ${formatDay(dueDate)}${otherCount ? ` (and ${otherCount} more)` : ''}`,
      ja: ({ amount, dueDate, otherCount }, { formatDay, formatYen }) =>
        `${formatYen(amount)}・期限 ${formatDay(dueDate)}${otherCount ? `・ほか${otherCount}件` : ''}`,
    },
  },
};
