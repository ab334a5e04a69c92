import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices.js';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
});

test('the view and hidden calendars are restored at launch', async () => {
  const phone = await launchApp(server, club.member);
  await pressRole('checkbox', 'Urawa TTC');
  await pressRole('radio', 'Month');
  await phone.restartApp();

  expect(await screen.findByRole('radio', { name: 'Month' })).toBeChecked();
  expect(screen.getByRole('checkbox', { name: 'Urawa TTC' })).not.toBeChecked();
  expect(screen.queryByText('Practice')).toBeNull();
});

test('a list emptied by a hidden calendar offers to show it', async () => {
  await launchApp(server, club.member);
  await pressRole('checkbox', 'Urawa TTC');
  await pressButton('Show all calendars');
  expect(screen.getByText('Practice')).toBeOnTheScreen();
});

test('the next month is loaded before it is opened', async () => {
  await club.admin.patch(club.eventPath, { allDay: true, start: '2027-02-25', end: '2027-02-26' });
  const phone = await launchApp(server, club.member);
  await waitFor(() =>
    expect(server.requests.filter(({ query }) => query.from)).toContainEqual(
      expect.objectContaining({
        query: expect.objectContaining({ to: expect.stringMatching(/^2027-03/) }),
      }),
    ),
  );
  await phone.setOnline(false);
  await pressButton('Next month');
  expect(screen.getByText('Practice')).toBeOnTheScreen();
});

test('a full month cell counts the events that its day sheet lists', async () => {
  const dates = { allDay: true, start: '2027-01-20', end: '2027-01-21' };
  for (const title of ['Party', 'Meeting', 'City cup']) {
    await club.admin.post('/events', { ...dates, title, calendarId: club.team.calendarId });
  }
  await launchApp(server, club.member);
  await pressRole('radio', 'Month');
  await screen.findByText('+2');
  await pressButton(/^Wed, Jan 20/);
  expect(screen.getAllByRole('button', { name: 'All day' })).toHaveLength(3);
});

test('a row whose answers have closed shows the answer without buttons', async () => {
  await club.member.put(club.getAnswerPath(club.member), { answer: 'maybe' });
  jest.setSystemTime(new Date(club.event.start));
  await launchApp(server, club.member);
  await screen.findByText('Your answer');
  expect(screen.getByText('Maybe')).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Maybe' })).toBeNull();
});

test('a holiday is named on its day', async () => {
  await launchApp(server, club.member);
  await pressRole('radio', 'Month');
  expect(
    await screen.findByRole('button', { name: 'Mon, Jan 11 · Coming of Age Day' }),
  ).toBeOnTheScreen();
});

test('the personal calendar takes the chosen colour', async () => {
  await launchApp(server, club.member);
  await pressButton('More');
  await pressRole('radio', 'Pink');
  await waitFor(() => expect(screen.queryAllByRole('radio', { name: 'Pink' }).length).toBe(0));
  const { items } = await club.member.get('/calendars');
  expect(items[0].color).toBe('#FF7EB0');
});

test('an empty schedule leads a new player to a team', async () => {
  await launchApp(server, await server.signUp('Haru Sano'));
  await pressButton('Join with code');
  expect(await screen.findByLabelText('Invite code')).toBeOnTheScreen();
});

test('a day that is not cached is not shown as empty while offline', async () => {
  const phone = await launchApp(server, club.member);
  await pressRole('radio', 'Month');
  await phone.setOnline(false);
  await pressButton('Next month');
  await pressButton('Next month');
  await pressButton('Wed, Mar 10');
  expect(await screen.findByText(/not saved on your phone yet/)).toBeOnTheScreen();
});
