import { act, fireEvent, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await server.createClub();
});

const launchOnMeTab = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
  return phone;
};

const openTeam = async () => {
  await pressButton(/My teams/);
  await pressButton(/Urawa TTC/);
};

test('a plain member sees no admin controls', async () => {
  await launchOnMeTab(club.member);
  await openTeam();
  await screen.findByText('Kenji Ono');
  expect(screen.queryByRole('button', { name: /Invite members|Edit team|Delete team/ })).toBeNull();
});

test('the last admin is told why they cannot leave', async () => {
  await launchOnMeTab(club.admin);
  await openTeam();
  await pressButton('Leave team');
  await pressButton('Leave team');
  expect(await screen.findByText(/^A team needs at least one admin/)).toBeOnTheScreen();
});

test('a team is deleted after its name is typed', async () => {
  await launchOnMeTab(club.admin);
  await openTeam();
  await pressButton('Delete team');
  await fillField('Team name', 'urawa ttc');
  await pressButton('Delete team');
  expect(await screen.findByText('No team yet')).toBeOnTheScreen();
});

test('cached members are readable after an offline restart', async () => {
  const phone = await launchOnMeTab(club.member);
  await openTeam();
  await screen.findByText('Kenji Ono');
  await phone.setOnline(false);
  await phone.restartApp();

  await pressRole('tab', 'Me');
  await openTeam();
  expect(await screen.findByText('Kenji Ono')).toBeOnTheScreen();
});

test('a link opened while the app runs fills in the invite code', async () => {
  const { device } = await launchApp(server, await server.signUp('Haru Sano'));
  await act(async () => device.links.emitUrl(`takkyubiyori://join/${club.inviteCode}`));
  expect(await screen.findByLabelText('Invite code')).toHaveDisplayValue(club.inviteCode);
});

test('leaving a changed form asks first', async () => {
  await launchOnMeTab(club.admin);
  await pressButton(/Create team/);
  await fillField('Team name', 'Morning Club');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Team name')).toHaveDisplayValue('Morning Club');
});

test('a double tap on Save sends one request', async () => {
  await launchOnMeTab(club.member);
  await pressButton(/Create team/);
  await fillField('Team name', 'Morning Club');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await screen.findByText('1 member');
  expect(server.requests.filter(({ body }) => body?.name === 'Morning Club')).toHaveLength(1);
});
