import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices.js';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
});

const openAccountScreen = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
  await pressButton(/Account and privacy/);
  return phone;
};

const submitDeletion = async (password) => {
  await pressButton(/Delete account/);
  await fillField('Current password', password);
  await pressButton('Delete my account');
  await pressButton('Delete for good');
};

test('deleting the account erases it from the phone', async () => {
  const phone = await openAccountScreen(club.member);
  await submitDeletion(club.member.password);
  await screen.findByLabelText('Email');
  await waitFor(async () => expect(await phone.readStorage()).not.toContain(club.member.id));
});

test('a last admin who deletes the team to hand over returns to the Me tab', async () => {
  await openAccountScreen(club.admin);
  await submitDeletion(club.admin.password);
  await pressButton(/Urawa TTC/);
  await pressButton('Delete team');
  await fillField('Team name', 'Urawa TTC');
  await pressButton('Delete team');
  expect(await screen.findByText('No team yet')).toBeOnTheScreen();
});

test('the Me tab names the first team and counts the others', async () => {
  jest.advanceTimersByTime(1000);
  await club.member.post('/teams', { name: 'Morning Club' });
  await club.member.post('/teams', { name: 'Evening Club' });
  await launchApp(server, club.member);
  await pressRole('tab', 'Me');
  expect(await screen.findByText('Urawa TTC and 2 more')).toBeOnTheScreen();
});

test('the export is shared as a JSON file', async () => {
  const { device } = await openAccountScreen(club.member);
  await pressButton(/Export my data/);
  await waitFor(() => expect(device.shareFile).toHaveBeenCalled());
  const [{ fileName, text }] = device.shareFile.mock.lastCall;
  expect(fileName).toMatch(/\.json$/);
  expect(JSON.parse(text).profile.email).toBe(club.member.email);
});

describe('after an admin who answered and marked for a member is deleted', () => {
  beforeEach(async () => {
    const { admin, treasurer, member, team } = club;
    await admin.put(club.getAnswerPath(member), { answer: 'yes' });
    await admin.put(club.getPaymentPath(member), { status: 'paid' });
    await admin.patch(`/teams/${team.id}/members/${treasurer.id}`, { role: 'admin' });
    await admin.delete('/me', { password: admin.password });
    await launchApp(server, treasurer);
  });

  test('the roster attributes the answer to a former member', async () => {
    await pressButton('Practice');
    expect(await screen.findByText('Answered by Former member')).toBeOnTheScreen();
  });

  test('the expense shows a former member’s line and mark', async () => {
    await pressRole('tab', 'Fees');
    await pressButton(/Gym fee/);
    expect(await screen.findByText('Former member')).toBeOnTheScreen();
    expect(screen.getByText(/by Former member/)).toBeOnTheScreen();
  });
});
