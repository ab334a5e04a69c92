import { act, screen } from '@testing-library/react-native';
import { fillField, pickDateTime, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices.js';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
});

const openEditor = async () => {
  await launchApp(server, club.admin);
  await pressButton('Practice');
  await pressButton('Edit event');
  await screen.findByLabelText('Title');
};

const startTeamEvent = async () => {
  await launchApp(server, club.admin);
  await pressButton('New event');
  await pressRole('radio', 'Urawa TTC');
  await fillField('Title', 'Open play');
};

const saveStaleEdit = async () => {
  await openEditor();
  await fillField('Title', 'Doubles night');
  await act(async () => {
    await club.admin.patch(club.eventPath, { place: 'Civic Hall' });
    await jest.advanceTimersByTimeAsync(1000);
  });
  await pressButton('Save');
};

test('a team event is saved with a full-width amount', async () => {
  await startTeamEvent();
  await pressRole('switch', 'Expense');
  await fillField(/^Amount/, '￥１，０００');
  await pressButton('Save');
  await pressButton('Open play');
  expect(await screen.findByText('Participation fee · ¥1,000')).toBeOnTheScreen();
});

test('an end before the start is refused beside its field', async () => {
  await startTeamEvent();
  await pickDateTime('End date', new Date(2027, 0, 1));
  await pressButton('Save');
  expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
});

test('a deadline after the start is refused beside its field', async () => {
  await openEditor();
  await pressRole('switch', 'Response deadline');
  await pickDateTime('Deadline date', new Date(2027, 0, 20));
  await pressButton('Save');
  expect(await screen.findByText('The deadline cannot be after the start.')).toBeOnTheScreen();
});

test('a weekly repeat over the date limit is refused with its date count', async () => {
  await startTeamEvent();
  await pressButton('Add more dates');
  for (const date of [8, 9, 10, 11, 12]) await pressRole('checkbox', new RegExp(`Jan ${date}\\b`));
  await pressRole('checkbox', 'Every week until…');
  await pressButton('Next month');
  await pressButton('Next month');
  await pressRole('checkbox', 'Thu, Mar 18');
  expect(screen.getByRole('alert')).toHaveTextContent(/That would be 61 dates/);
});

test('a weekly repeat cannot be finished before its last day is chosen', async () => {
  await startTeamEvent();
  await pressButton('Add more dates');
  await pressRole('checkbox', 'Every week until…');
  expect(screen.queryByRole('button', { name: 'Done' })).toBeNull();
});

test("a solo player's new event counts as practice", async () => {
  await launchApp(server, await server.signUp());
  await pressButton('New event');
  expect(await screen.findByRole('switch', { name: 'Count as practice' })).toBeChecked();
});

test("a team member's new personal event does not count as practice", async () => {
  await launchApp(server, club.member);
  await pressButton('New event');
  expect(await screen.findByRole('switch', { name: 'Count as practice' })).not.toBeChecked();
});

test('a plain member is offered no team calendar', async () => {
  await launchApp(server, club.member);
  await pressButton('New event');
  await screen.findByLabelText('Title');
  expect(screen.queryByRole('radio', { name: 'Urawa TTC' })).toBeNull();
});

test('a stale edit is refused and keeps the typed text', async () => {
  await saveStaleEdit();
  await pressButton('Keep editing');
  expect(await screen.findByRole('alert')).toHaveTextContent(/Someone else changed this/);
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Doubles night');
  expect(await club.admin.get(club.eventPath)).toMatchObject({ title: 'Practice' });
});

test('a confirmed stale edit keeps the other change', async () => {
  await saveStaleEdit();
  await pressButton('Save my changes');
  await screen.findByRole('heading', { name: 'Doubles night' });
  expect(screen.getByText('Civic Hall')).toBeOnTheScreen();
});

test('a 403 on save shows the permission message', async () => {
  await startTeamEvent();
  server.setMode('forbidden');
  await pressButton('Save');
  expect(await screen.findByRole('alert')).toHaveTextContent(/You do not have permission/);
});

test('switching off an expense with a paid line asks with its sum', async () => {
  await club.treasurer.put(club.getPaymentPath(club.member), { status: 'paid' });
  await openEditor();
  await pressRole('switch', 'Expense');
  await pressButton('Save');
  expect(await screen.findByText(/1 .*¥1,000/)).toBeOnTheScreen();
});
