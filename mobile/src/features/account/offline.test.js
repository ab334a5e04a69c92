import { act, screen } from '@testing-library/react-native';
import { pressButton, pressRole, submitSignIn } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { buildMatchInput, CHOPPER } from '../../../../test/support/matches.js';
import { sendMessage } from '../../../../test/support/messages.js';
import { createClubWithPractice, GYM_FEE, PRACTICE } from '../../../../test/support/practices.js';

const SETTLE_MS = 25_000;
const PERSIST_MS = 100;

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
  await club.admin.post(
    '/matches',
    buildMatchInput([club.member], [CHOPPER], { teamId: club.team.id }),
  );
});

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const launchAndPrefetch = async () => {
  const phone = await launchApp(server, club.member);
  await advanceTime(SETTLE_MS);
  server.requests.length = 0;
  return phone;
};

const listReadPaths = () =>
  server.requests.filter(({ method }) => method === 'GET').map(({ url }) => url);

const listSentAnswers = () => server.requests.filter(({ url }) => url.includes('/attendance/'));

const removeMember = () => club.admin.delete(`/teams/${club.team.id}/members/${club.member.id}`);

const listStoredTeamValues = async (phone) => {
  const { team, event, treasurer } = club;
  // act() defers effects until it ends, and redux-persist writes their changes on a later timer.
  await advanceTime(PERSIST_MS);
  const storedText = await phone.readStorage();
  return [
    team.id,
    team.calendarId,
    event.id,
    GYM_FEE.label,
    treasurer.displayName,
    CHOPPER.guestName,
  ].filter((value) => storedText.includes(value));
};

const queueAnswer = async () => {
  const phone = await launchAndPrefetch();
  await phone.setOnline(false);
  await pressRole('radio', 'Yes');
  return phone;
};

describe('prefetching', () => {
  test('stores events, fees, members and matches that were never opened', async () => {
    expect(await listStoredTeamValues(await launchAndPrefetch())).toHaveLength(6);
  });

  test('fetches the detail of an event added two months ahead', async () => {
    await launchAndPrefetch();
    const { id } = await club.admin.post('/events', {
      ...PRACTICE,
      start: '2027-03-20T10:00:00Z',
      end: '2027-03-20T12:00:00Z',
      calendarId: club.team.calendarId,
      attendanceEnabled: true,
    });
    await advanceTime(SETTLE_MS);
    expect(listReadPaths()).toContain(`/events/${id}`);
  });

  test('sends no request while nothing changes', async () => {
    await launchAndPrefetch();
    await advanceTime(120_000);
    expect(listReadPaths()).toEqual([]);
  });

  test('refetches no unchanged detail or thread after a restart', async () => {
    await sendMessage(server.connect(club.admin), club.member);
    const phone = await launchAndPrefetch();
    await phone.restartApp();
    await advanceTime(SETTLE_MS);
    expect(listReadPaths().filter((path) => /^\/(events|expenses)\/|thread$/.test(path))).toEqual(
      [],
    );
  });

  test('thirty answers in ten seconds cause at most twelve requests', async () => {
    const members = await Promise.all(
      Array.from({ length: 30 }, (_, index) => club.join(`Member ${index}`)),
    );
    await launchAndPrefetch();
    for (const member of members) {
      await member.put(club.getAnswerPath(member), { answer: 'yes' });
      await advanceTime(333);
    }
    await advanceTime(SETTLE_MS);
    expect(screen.getByText('30 yes / 0 no / 3 no reply')).toBeOnTheScreen();
    expect(listReadPaths().length).toBeLessThanOrEqual(12);
  });

  test('backs off while requests time out', async () => {
    const phone = await launchAndPrefetch();
    server.setMode('timeout');
    await phone.restartApp();
    await advanceTime(SETTLE_MS);
    server.requests.length = 0;
    await advanceTime(120_000);
    expect(listReadPaths()).toHaveLength(2);
  });
});

describe('removal from a team', () => {
  test('erases its data, including the hidden calendar id', async () => {
    const phone = await launchAndPrefetch();
    await pressRole('checkbox', /Urawa TTC/);
    await removeMember();
    await advanceTime(SETTLE_MS);
    expect(await listStoredTeamValues(phone)).toEqual([]);
  });

  test('erases its data if it happened while the app was closed', async () => {
    const phone = await launchAndPrefetch();
    await phone.restartApp(removeMember);
    await advanceTime(SETTLE_MS);
    expect(await listStoredTeamValues(phone)).toEqual([]);
  });

  test('erases an expense that is on screen', async () => {
    const phone = await launchAndPrefetch();
    await pressRole('tab', 'Fees');
    await pressButton(/Gym fee/);
    await removeMember();
    await advanceTime(SETTLE_MS);
    expect(await listStoredTeamValues(phone)).toEqual([]);
  });

  test('still explains a refused queued answer', async () => {
    const phone = await queueAnswer();
    server.setMode('online');
    await removeMember();
    await phone.setOnline(true);
    await advanceTime(SETTLE_MS);
    expect(screen.getByRole('alert')).toHaveTextContent(/Practice.*was not saved/);
  });
});

test.each([
  ['one-sided', () => {}],
  ['answered', () => sendMessage(server.connect(club.member), club.treasurer)],
])('a deleted account’s messages leave an unopened, %s thread', async (_kind, sendReply) => {
  const { treasurer, member } = club;
  await sendMessage(server.connect(treasurer), member, 'Private text');
  await sendReply();
  const phone = await launchAndPrefetch();
  await phone.restartApp();
  await advanceTime(SETTLE_MS);
  expect(await phone.readStorage()).toContain('Private text');

  await treasurer.delete('/me', { password: treasurer.password });
  await advanceTime(SETTLE_MS);
  expect(await phone.readStorage()).not.toContain('Private text');
});

test.each([
  ['profile', []],
  ['empty conversation', ['Message', 'Back']],
])(
  'a deleted account’s %s leaves the phone without being reopened',
  async (_screen, buttonNames) => {
    const { treasurer } = club;
    await treasurer.patch('/me', { racket: 'Private blade', regionDetail: 'Private ward' });
    const phone = await launchAndPrefetch();
    await pressRole('tab', 'Me');
    await pressButton(/My teams/);
    await pressButton(/Urawa TTC/);
    await pressButton(new RegExp(treasurer.displayName));
    await screen.findByText('Private blade');
    for (const name of [...buttonNames, 'Back']) await pressButton(name);

    await treasurer.delete('/me', { password: treasurer.password });
    await phone.restartApp();
    await advanceTime(SETTLE_MS);
    expect(await phone.readStorage()).not.toMatch(/Private (blade|ward)/);
  },
);

describe('an unsent answer', () => {
  test.each([
    ['is sent when the same person signs in again', 'member', 1],
    ['is not sent when another person signs in', 'admin', 0],
  ])('%s', async (_title, role, expectedCount) => {
    const phone = await queueAnswer();
    server.setMode('unauthorized');
    await act(async () => phone.network.setOnline(true));
    await screen.findByText(/^You were signed out/);
    await phone.setOnline(true);
    server.requests.length = 0;

    await submitSignIn(club[role]);
    await screen.findByText('Practice');
    await advanceTime(SETTLE_MS);
    expect(listSentAnswers()).toHaveLength(expectedCount);
  });

  test('is mentioned in the sign-out confirmation', async () => {
    await queueAnswer();
    await pressRole('tab', 'Me');
    await pressButton('Sign out');
    expect(await screen.findByText(/1 item waiting to be sent/)).toBeOnTheScreen();
  });
});
