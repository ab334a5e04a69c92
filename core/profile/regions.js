const PREFECTURE_COUNT = 47;

/** ISO 3166-2 codes, which run from north to south, then "other". */
export const REGIONS = [
  ...Array.from({ length: PREFECTURE_COUNT }, (_, i) => `JP-${String(i + 1).padStart(2, '0')}`),
  'other',
];
