import {
  getDefaultDeadline,
  getNewEventValues,
  moveStart,
  repeatWeekly,
  toEventInput,
  toFormValues,
} from './eventForm';

const getValuesAt = (time) =>
  getNewEventValues({ day: '2027-01-07', now: new Date(`2027-01-07T${time}`).getTime() });

test('a new event made late in the evening starts at the next hour', () => {
  expect(getValuesAt('22:20')).toMatchObject({
    start: '2027-01-07T23:00',
    end: '2027-01-08T01:00',
  });
});

test('the end and the deadline move with the start', () => {
  const values = { ...getValuesAt('09:00'), responseDeadline: '2027-01-06T21:00' };
  expect(moveStart(values, '2027-01-14T19:00')).toEqual({
    start: '2027-01-14T19:00',
    end: '2027-01-14T21:00',
    responseDeadline: '2027-01-13T21:00',
  });
});

test('the form shows the last day of an all-day event', () => {
  expect(toFormValues({ allDay: true, start: '2027-01-23', end: '2027-01-25' }).end).toMatch(
    /^2027-01-24/,
  );
});

test('an all-day event is sent with an exclusive end', () => {
  expect(toEventInput({ ...getValuesAt('09:00'), allDay: true }, true)).toMatchObject({
    start: '2027-01-07',
    end: '2027-01-08',
  });
});

test('team options are dropped when the calendar is personal', () => {
  const values = { ...getValuesAt('09:00'), attendanceEnabled: true, hasExpense: true };
  expect(toEventInput(values, false)).toMatchObject({ attendanceEnabled: false, expense: null });
});

test('the default deadline is not in the past', () => {
  expect(getDefaultDeadline(getValuesAt('09:00'), new Date('2027-01-07T09:00'))).toBe(
    '2027-01-07T19:00',
  );
});

test('each selected weekday repeats through the last day', () => {
  expect(repeatWeekly(['2027-01-27', '2027-01-30'], '2027-02-10')).toEqual([
    '2027-01-27',
    '2027-01-30',
    '2027-02-03',
    '2027-02-06',
    '2027-02-10',
  ]);
});

test('another date keeps the local times of the event and its deadline', () => {
  const values = {
    ...getValuesAt('09:00'),
    responseDeadline: '2027-01-06T21:00',
    otherDays: ['2027-07-01'],
  };
  expect(toEventInput(values, true).otherOccurrences).toEqual([
    {
      start: new Date('2027-07-01T19:00').toISOString(),
      end: new Date('2027-07-01T21:00').toISOString(),
      responseDeadline: new Date('2027-06-30T21:00').toISOString(),
    },
  ]);
});
