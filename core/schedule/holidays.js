import japaneseHolidays from 'japanese-holidays';

const HOLIDAY_KEYS_BY_NAME = {
  元日: 'newYear',
  成人の日: 'comingOfAge',
  建国記念の日: 'foundation',
  天皇誕生日: 'emperorsBirthday',
  春分の日: 'vernalEquinox',
  昭和の日: 'showa',
  憲法記念日: 'constitution',
  みどりの日: 'greenery',
  こどもの日: 'children',
  海の日: 'marine',
  山の日: 'mountain',
  敬老の日: 'respectForTheAged',
  秋分の日: 'autumnalEquinox',
  スポーツの日: 'sports',
  文化の日: 'culture',
  勤労感謝の日: 'laborThanksgiving',
  振替休日: 'substitute',
  国民の休日: 'citizens',
};

/** Returns the key of the Japanese public holiday on `day`, or null. Former holidays are "other". */
export const getHolidayKey = (day) => {
  // isHolidayAt reads the date in Japan, where midnight UTC is 09:00 on the same day.
  const name = japaneseHolidays.isHolidayAt(new Date(day));
  return name ? (HOLIDAY_KEYS_BY_NAME[name] ?? 'other') : null;
};
