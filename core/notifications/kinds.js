import { addHonorific } from '../common/honorific.js';

const getEventTarget = ({ eventId }) => ({ type: 'event', id: eventId });
const getExpenseTarget = ({ expenseId }) => ({ type: 'expense', id: expenseId });

const createEventBody =
  (formatOtherDates) =>
  (event, { formatEventTime }) => {
    const otherDates = event.otherCount ? formatOtherDates(event.otherCount) : '';
    return [formatEventTime(event) + otherDates, event.reason ?? event.place]
      .filter(Boolean)
      .join('\n');
  };

const EVENT_BODY = {
  en: createEventBody((count) => ` and ${count} more ${count === 1 ? 'date' : 'dates'}`),
  ja: createEventBody((count) => ` ほか${count}件`),
};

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
    body: EVENT_BODY,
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
    body: EVENT_BODY,
  },
  eventDeleted: {
    icon: 'calendar-remove',
    title: {
      en: ({ title }) => `Event deleted: ${title}`,
      ja: ({ title }) => `「${title}」の予定が削除されました`,
    },
    body: EVENT_BODY,
  },
  eventCancelled: {
    icon: 'cancel',
    getTarget: getEventTarget,
    title: {
      en: ({ title }) => `Cancelled: ${title}`,
      ja: ({ title }) => `「${title}」は中止になりました`,
    },
    body: EVENT_BODY,
  },
  eventRestored: {
    icon: 'calendar-check',
    getTarget: getEventTarget,
    title: {
      en: ({ title }) => `Going ahead after all: ${title}`,
      ja: ({ title }) => `「${title}」は予定どおり行います`,
    },
    body: EVENT_BODY,
  },
  replyRequested: {
    icon: 'bell-ring-outline',
    getTarget: getEventTarget,
    title: {
      en: ({ title }) => `Waiting for your answer: ${title}`,
      ja: ({ title }) => `「${title}」の出欠が未回答です`,
    },
    body: EVENT_BODY,
  },
  // Scheduled by the phone, and never stored.
  eventReminder: {
    getTarget: getEventTarget,
    title: {
      en: ({ title }) => `Coming up: ${title}`,
      ja: ({ title }) => `「${title}」の予定があります`,
    },
    body: EVENT_BODY,
  },
  memberNameMatched: {
    icon: 'link-variant',
    getTarget: (data) => ({ type: 'memberLink', ...data }),
    title: {
      en: ({ displayName }) => `${displayName} joined and is listed twice`,
      ja: ({ displayName }) => `${addHonorific(displayName)}がアプリで参加しました`,
    },
    body: {
      en: () => 'If both are the same person, link them so that fees are charged once.',
      ja: () =>
        '名簿に同じ名前があります。同じ方なら、集金が二重にならないよう記録を引き継いでください。',
    },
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
