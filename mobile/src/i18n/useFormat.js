import { toLocalDate, toLocalDay, toLocalTime } from '@takkyu/core/common/dates.js';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { createContext, useContext } from 'react';

const DATE_LOCALES = { en: enUS, ja };
// Both languages group digits in threes with a comma.
const numberFormat = new Intl.NumberFormat('en-US');

export const createFormatters = (t, language) => {
  const partSeparator = t('common.partSeparator');

  /** `style` is a key of `common.dateFormats`. A day outside the current year shows its year. */
  const formatDay = (day, style = 'monthDay') => {
    const date = toLocalDate(day);
    const context = date.getFullYear() === new Date().getFullYear() ? undefined : 'withYear';
    const pattern = t(`common.dateFormats.${style}`, { context });
    return format(date, pattern, { locale: DATE_LOCALES[language] });
  };

  return {
    formatDay,
    formatInstant: (instant, style) =>
      t('common.dayAndTime', {
        day: formatDay(toLocalDay(instant), style),
        time: toLocalTime(instant),
      }),
    /** A deleted account has an empty `displayName`. */
    formatName: (displayName) => displayName || t('common.formerMember'),
    formatRange: (from, to) => t('common.range', { from, to }),
    formatYen: (amount) => `${amount < 0 ? '−' : ''}¥${numberFormat.format(Math.abs(amount))}`,
    /** Joins the non-empty `parts` with a middle dot. */
    joinParts: (...parts) => parts.filter(Boolean).join(partSeparator),
    formatError: (error) => t([`errors.${error.code}`, 'errors.unknown'], { ...error.details }),
    formatFieldError: ({ code, ...values }) =>
      t([`fieldErrors.${code}`, 'fieldErrors.invalid'], values),
  };
};

// Shared by all components, because useTranslation copies the i18next instance on every mount.
export const FormatContext = createContext(null);

export const useFormat = () => useContext(FormatContext);
