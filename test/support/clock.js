/** A manual clock. By default it starts on a Thursday, at noon in Tokyo. */
export const createTestClock = (start = '2027-01-07T12:00:00+09:00') => {
  let milliseconds = Date.parse(start);
  return {
    now: () => new Date(milliseconds),
    set: (instant) => {
      milliseconds = Date.parse(instant);
    },
    advance: (duration) => {
      milliseconds += duration;
    },
  };
};
