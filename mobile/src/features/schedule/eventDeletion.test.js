import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithSeries, GYM_FEE, listEvents } from '../../../../test/support/practices.js';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithSeries(server, { expense: GYM_FEE });
  await club.admin.patch(club.paths[1], { title: 'Doubles' });
});

const markPaid = (eventIndex, user) =>
  club.treasurer.put(`/expenses/${club.events[eventIndex].expenseId}/payments/${user.id}`, {
    status: 'paid',
  });

const openDoublesEditor = async () => {
  const phone = await launchApp(server, club.admin);
  await pressButton('Doubles');
  await pressButton('Edit event');
  await screen.findByLabelText('Title');
  return phone;
};

const waitForSchedule = () => screen.findByRole('button', { name: 'New event' });

test('deleting an edited event returns to a schedule without it', async () => {
  await openDoublesEditor();
  await fillField('Place', 'Annex');
  await pressButton('Delete event');
  await pressButton('Delete');
  await waitForSchedule();
  await waitFor(() => expect(screen.queryAllByText('Doubles').length).toBe(0));
});

test('the first dialog names the count and sum of the paid lines', async () => {
  await markPaid(1, club.member);
  await markPaid(1, club.admin);
  await openDoublesEditor();
  await pressButton('Delete event');
  expect(await screen.findByText(/^2 people have paid ¥2,000/)).toBeOnTheScreen();
});

test('"This and later" counts the paid lines of later events, not of earlier ones', async () => {
  for (const eventIndex of [0, 1, 2]) await markPaid(eventIndex, club.member);
  await openDoublesEditor();
  await pressRole('radio', 'This and later');
  await pressButton('Delete event');
  expect(await screen.findByText(/^2 people have paid ¥2,000/)).toBeOnTheScreen();
});

test.each([
  ['Delete, keep in the books', 'false'],
  ['Delete, it was handed back', 'true'],
])('"%s" deletes with refunded=%s and no second dialog', async (label, expected) => {
  await markPaid(1, club.member);
  await openDoublesEditor();
  await pressButton('Delete event');
  await pressButton(label);
  await waitForSchedule();
  const { query } = server.requests.findLast(({ method }) => method === 'DELETE');
  expect(String(query.refunded)).toBe(expected);
});

test('cancelling the dialog keeps the event', async () => {
  await markPaid(1, club.member);
  await openDoublesEditor();
  await pressButton('Delete event');
  await pressButton('Cancel');
  expect(await listEvents(club.admin)).toHaveLength(3);
});

test('a payment made while the dialog is open repeats it with the new sum', async () => {
  await markPaid(1, club.member);
  await openDoublesEditor();
  await pressButton('Delete event');
  await act(() => markPaid(1, club.admin));
  await pressButton('Delete, it was handed back');
  expect(await screen.findByText(/^2 people have paid ¥2,000/)).toBeOnTheScreen();
});

test('a refused deletion shows its reason', async () => {
  await openDoublesEditor();
  await pressButton('Delete event');
  server.setMode('forbidden');
  await pressButton('Delete');
  expect(await screen.findByRole('alert')).toHaveTextContent(/You do not have permission/);
});
