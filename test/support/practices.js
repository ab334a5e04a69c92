/** Two days after the test clock's start. */
export const PRACTICE = {
  title: 'Practice',
  start: '2027-01-09T19:00:00+09:00',
  end: '2027-01-09T21:00:00+09:00',
};

export const GYM_FEE = { label: 'Gym fee', amount: 1000 };

/** Creates a club and one event with attendance on. `overrides` replaces the event's fields. */
export const createClubWithPractice = async (server, overrides) => {
  const club = await server.createClub();
  const event = await club.admin.post('/events', {
    ...PRACTICE,
    calendarId: club.team.calendarId,
    attendanceEnabled: true,
    ...overrides,
  });
  const eventPath = `/events/${event.id}`;
  const expensePath = `/expenses/${event.expenseId}`;
  return {
    ...club,
    event,
    eventPath,
    expensePath,
    getAnswerPath: (user) => `${eventPath}/attendance/${user.id}`,
    getPaymentPath: (user) => `${expensePath}/payments/${user.id}`,
  };
};

/** Lists the events in a range, by default January 2027 in Tokyo. */
export const listEvents = async (
  user,
  from = '2027-01-01T00:00:00+09:00',
  to = '2027-02-01T00:00:00+09:00',
) => {
  const { items } = await user.get(`/events?${new URLSearchParams({ from, to })}`);
  return items;
};

/** Returns the times of a practice on `day`, whose answers close at noon. */
export const buildOccurrence = (day) => ({
  start: `${day}T19:00:00+09:00`,
  end: `${day}T21:00:00+09:00`,
  responseDeadline: `${day}T12:00:00+09:00`,
});

/** Like `createClubWithPractice`, for a series on January 9, 13 and 23. `paths` are in that order. */
export const createClubWithSeries = async (server, overrides) => {
  const club = await createClubWithPractice(server, {
    ...buildOccurrence('2027-01-09'),
    otherOccurrences: ['2027-01-13', '2027-01-23'].map(buildOccurrence),
    ...overrides,
  });
  const events = await listEvents(club.admin);
  return { ...club, events, paths: events.map(({ id }) => `/events/${id}`) };
};
