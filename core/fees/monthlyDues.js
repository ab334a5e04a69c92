import { addDays, getMonthEnd } from '../common/dates.js';

export const LAST_DUE_DAY = 31;

const MONTH_NAMES = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** Returns day `dueDay` of the month that starts on `monthStart`, or its last day if shorter. */
export const getDuesDate = (monthStart, dueDay) => {
  const dueDate = addDays(monthStart, dueDay - 1);
  const monthEnd = getMonthEnd(monthStart);
  return dueDate < monthEnd ? dueDate : monthEnd;
};

/** Returns the `dueDay` of dues that fall on `dueDate`. A month's last day is `LAST_DUE_DAY`. */
export const getDueDay = (dueDate) =>
  dueDate === getMonthEnd(dueDate) ? LAST_DUE_DAY : Number(dueDate.slice(-2));

const formatDuesLabel = ({ label, language }, monthStart) => {
  const [year, month] = monthStart.split('-').map(Number);
  return language === 'ja'
    ? `${label}（${year}年${month}月分）`
    : `${label} (${MONTH_NAMES[month - 1]} ${year})`;
};

/** Returns the input for the expense of `dues` in the month that starts on `monthStart`. */
export const buildDuesInput = (dues, monthStart) => ({
  teamId: dues.teamId,
  eventId: null,
  label: formatDuesLabel(dues, monthStart),
  amount: dues.amount,
  kind: 'membership',
  dueDate: getDuesDate(monthStart, dues.dueDay),
});
