import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
});

const launchOnFeesTab = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Fees');
  return phone;
};

test('a player without a team is led to create or join one', async () => {
  await launchOnFeesTab(await server.signUp('Haru Sano'));
  expect(await screen.findByRole('button', { name: 'Create team' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Join with code' })).toBeOnTheScreen();
});

test('a plain member’s row shows the amount they paid, not a later price', async () => {
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
  await club.admin.patch(club.expensePath, { amount: 1500 });
  await launchOnFeesTab(club.member);
  expect(await screen.findByRole('button', { name: /Gym fee/ })).toHaveTextContent(/¥1,000.*Paid/);
});

test('a plain member’s Expense detail shows their own amount instead of the standard one', async () => {
  await club.admin.put(club.getPaymentPath(club.member), { amount: 500 });
  await launchOnFeesTab(club.member);
  await pressButton(/Gym fee/);
  expect(await screen.findByRole('button', { name: /Mei Kudo/ })).toHaveTextContent(/¥500/);
  expect(screen.queryByText('¥1,000')).toBeNull();
});

test('an admin of one team reaches "What to pay" by selecting the team where they are a member', async () => {
  await club.member.post('/teams', { name: 'Morning Club' });
  await launchOnFeesTab(club.member);
  await pressButton('Team: All teams');
  await pressRole('radio', club.team.name);
  expect(screen.getByRole('button', { name: 'What to pay' })).toBeOnTheScreen();
});

test('a period without fees has exactly one button to create one', async () => {
  await launchOnFeesTab(club.treasurer);
  await pressRole('radio', 'Last month');
  await screen.findByText('No fees in this period');
  expect(screen.getAllByRole('button', { name: 'New fee' })).toHaveLength(1);
});

test('the team selector limits the list to one team', async () => {
  await club.member.post('/teams', { name: 'Morning Club' });
  await launchOnFeesTab(club.member);
  await screen.findByText('Gym fee');
  await pressButton('Team: All teams');
  await pressRole('radio', 'Morning Club');
  expect(await screen.findByText('No fees yet')).toBeOnTheScreen();
});

test('cached fees are readable after an offline restart', async () => {
  const phone = await launchOnFeesTab(club.member);
  await screen.findByText('Gym fee');
  await phone.setOnline(false);
  await phone.restartApp();
  await pressRole('tab', 'Fees');
  expect(await screen.findByText('Gym fee')).toBeOnTheScreen();
});

test('reaching the end of the list loads the next page', async () => {
  const dues = { teamId: club.team.id, label: 'Dues', amount: 100, dueDate: '2026-12-31' };
  await Promise.all(Array.from({ length: 50 }, () => club.admin.post('/expenses', dues)));
  await launchOnFeesTab(club.member);
  const firstRow = await screen.findByText('Gym fee');
  const countItems = () => screen.UNSAFE_getAllByType(FlatList).at(-1).props.data.length;
  expect(countItems()).toBe(50);

  fireEvent(firstRow, 'endReached');
  await act(() => jest.advanceTimersByTimeAsync(10));
  expect(countItems()).toBe(51);
});

test('"Only due now" hides upcoming fees', async () => {
  await club.admin.post('/expenses', {
    teamId: club.team.id,
    label: 'Dues',
    amount: 500,
    dueDate: '2027-01-07',
  });
  await launchOnFeesTab(club.member);
  await pressRole('checkbox', 'Only due now (¥500)');
  await screen.findByText('Dues');
  expect(screen.queryByText('Gym fee')).toBeNull();
});

test('the prepaid fee of a cancelled event reads Cancelled, not All paid', async () => {
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
  await club.admin.put(`${club.eventPath}/cancellation`, { waiveFees: true });
  await launchOnFeesTab(club.treasurer);
  expect(await screen.findByRole('button', { name: /Gym fee/ })).toHaveTextContent(
    /1\/1Cancelled$/,
  );
});
