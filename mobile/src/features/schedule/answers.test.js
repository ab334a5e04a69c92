import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE, PRACTICE } from '../../../../test/support/practices.js';
import * as answers from './answers';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
});

const listSentAnswers = () =>
  server.requests.filter(({ method }) => method === 'PUT').map(({ body }) => body);

const waitUntilSent = () => waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));

const launchOffline = async (user) => {
  const phone = await launchApp(server, user);
  await screen.findByText('Practice');
  await phone.setOnline(false);
  return phone;
};

test('an offline answer is counted at once and marked pending', async () => {
  await launchOffline(club.member);
  await pressRole('radio', 'Yes');
  expect(screen.getByText('1 yes / 0 no / 2 no reply')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});

test('a pending answer leaves the deadline on its card', async () => {
  await club.admin.patch(club.eventPath, { responseDeadline: PRACTICE.start });
  await launchOffline(club.member);
  await pressRole('radio', 'Yes');
  expect(screen.getByText(/^Answer by/)).toBeOnTheScreen();
});

test('the newest queued answer survives a restart and is sent with its stamp', async () => {
  const phone = await launchOffline(club.member);
  await pressRole('radio', 'Yes');
  await pressRole('radio', 'Maybe');
  await phone.restartApp();
  await screen.findByText('Pending');

  await phone.setOnline(true);
  await waitUntilSent();

  expect(screen.getByRole('button', { name: 'Practice' })).toHaveTextContent(
    '0 yes / 0 no / 1 maybe / 2 no reply',
    { exact: false },
  );
  expect(listSentAnswers()).toMatchObject([{ answer: 'maybe', stamp: { seq: 2 } }]);
});

test('an answer that arrives after the deadline is undone with its reason', async () => {
  const phone = await launchOffline(club.member);
  await pressRole('radio', 'Yes');
  jest.setSystemTime(new Date(PRACTICE.start));
  await phone.setOnline(true);

  expect(await screen.findByRole('alert')).toHaveTextContent(/was not saved. Answers have closed/);
  expect(screen.getByText('0 yes / 0 no / 3 no reply')).toBeOnTheScreen();
});

test('a refusal for a deleted event stays until it is dismissed', async () => {
  const phone = await launchOffline(club.member);
  await pressRole('radio', 'Yes');
  server.setMode('online');
  await club.admin.delete(club.eventPath);
  await phone.setOnline(true);
  await screen.findByText('Nothing planned');
  await phone.restartApp();

  expect(await screen.findByRole('alert')).toHaveTextContent(
    /Practice was not saved. It was deleted/,
  );
  await pressButton('Dismiss');
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a 403 for an answer shows the permission message', async () => {
  await launchApp(server, club.member);
  server.setMode('forbidden');
  await pressRole('radio', 'No');
  expect(await screen.findByRole('alert')).toHaveTextContent(/You do not have permission/);
});

test('an answer re-renders only its own row', async () => {
  await club.admin.post('/events', {
    ...PRACTICE,
    title: 'Party',
    calendarId: club.team.calendarId,
  });
  await launchApp(server, club.member);
  await screen.findByText('Party');
  const rowHook = jest.spyOn(answers, 'useOwnPendingAnswer');

  await pressRole('radio', 'Yes');
  await waitUntilSent();

  expect(new Set(rowHook.mock.calls.map(([row]) => row.title))).toEqual(new Set(['Practice']));
  rowHook.mockRestore();
});

test('an event that was never opened can be opened and answered offline', async () => {
  await launchOffline(club.member);
  await pressButton('Practice');
  await screen.findByText(/could not be loaded/);
  await pressRole('radio', 'Yes');
  expect(screen.getByRole('radio', { name: 'Yes' })).toBeChecked();
});

test('a member has no answer buttons after the deadline', async () => {
  await club.admin.patch(club.eventPath, { responseDeadline: '2027-01-06T21:00:00+09:00' });
  await launchApp(server, club.member);
  await screen.findByText('Answers closed');
  expect(screen.queryByRole('radio', { name: 'Yes' })).toBeNull();
});

test('an admin answers for a member after the deadline, and the roster says so', async () => {
  await club.admin.patch(club.eventPath, { responseDeadline: '2027-01-06T21:00:00+09:00' });
  await launchApp(server, club.admin);
  await pressButton('Practice');
  await pressButton('Mei Kudo');
  await fireEventAsync.press(screen.getAllByRole('radio', { name: 'No' }).at(-1));
  expect(await screen.findByText('Answered by Aoi Mori')).toBeOnTheScreen();
});

test('an admin answers for a member in the whole roster', async () => {
  for (const name of ['Haru Sano', 'Ren Abe', 'Yui Ito']) await club.join(name);
  await launchApp(server, club.admin);
  await pressButton('Practice');
  await pressButton('Show all 6');
  await pressButton('Yui Ito');
  await fireEventAsync.press(screen.getAllByRole('radio', { name: 'No' }).at(-1));
  await waitUntilSent();
  expect((await club.admin.get(club.eventPath)).roster).toContainEqual(
    expect.objectContaining({ displayName: 'Yui Ito', answer: 'no' }),
  );
});
