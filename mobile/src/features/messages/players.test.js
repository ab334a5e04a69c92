import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await server.createClub();
});

const launchOnTeamScreen = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Me');
  await pressButton(/My teams/);
  await pressButton(/Urawa TTC/);
  await screen.findByText('Kenji Ono');
  return phone;
};

test('a first message can be written offline from the Team screen', async () => {
  const phone = await launchOnTeamScreen(club.member);
  await phone.setOnline(false);
  await pressButton(/Kenji Ono/);
  await pressButton('Message');
  await fillField('Message', 'Hello');
  await pressButton('Send');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();
});

test('an admin opens a profile from the member sheet', async () => {
  await club.treasurer.patch('/me', { racket: 'Viscaria' });
  await launchOnTeamScreen(club.admin);
  await pressButton(/Kenji Ono/);
  await pressButton('View profile');
  expect(await screen.findByText('Viscaria')).toBeOnTheScreen();
});

test('a report without a reason asks for one', async () => {
  await launchOnTeamScreen(club.member);
  for (const name of [/Kenji Ono/, 'Report', 'Send report']) await pressButton(name);
  expect(await screen.findByText('Choose a reason.')).toBeOnTheScreen();
});

test('the profile of a blocked player says why it has no Message button', async () => {
  await club.member.put(`/blocks/${club.treasurer.id}`);
  await launchOnTeamScreen(club.member);
  await pressButton(/Kenji Ono/);
  expect(await screen.findByText('You have blocked this player.')).toBeOnTheScreen();
});

const launchOnMemberPicker = async (user) => {
  const phone = await launchApp(server, user);
  await pressRole('tab', 'Messages');
  await pressButton('New');
  return phone;
};

describe('the member picker', () => {
  test('shows who the admin and the treasurer are', async () => {
    await launchOnMemberPicker(club.member);
    expect(await screen.findByRole('button', { name: /Aoi Mori/ })).toHaveTextContent(/Admin/);
    expect(screen.getByRole('button', { name: /Kenji Ono/ })).toHaveTextContent(/Treasurer/);
  });

  test('filters by name, in any character width', async () => {
    await launchOnMemberPicker(club.member);
    await screen.findByText('Aoi Mori');
    await fillField('Filter by name', 'ＫＥＮＪＩ');
    expect(screen.getByText('Kenji Ono')).toBeOnTheScreen();
    expect(screen.queryByText('Aoi Mori')).toBeNull();
  });

  test('passes a name without a match on to player search', async () => {
    await launchOnMemberPicker(club.member);
    await fillField('Filter by name', 'Haru');
    await pressButton(/Find players/);
    expect(await screen.findByLabelText('Name or area')).toHaveDisplayValue('Haru');
  });

  test('offers the invite to an admin without teammates', async () => {
    const founder = await server.signUp('Haru Sano');
    await founder.post('/teams', { name: 'Omiya TTC' });
    await launchOnMemberPicker(founder);
    expect(await screen.findByRole('button', { name: /^Invite/ })).toBeOnTheScreen();
  });
});

describe('player search', () => {
  let phone;

  beforeEach(async () => {
    await server.signUp('Haru Sano', { discoverable: true });
    phone = await launchOnMemberPicker(club.member);
    await pressButton(/Find players/);
    await screen.findByText('Haru Sano');
  });

  test('Clear filters restores the results', async () => {
    await fillField('Name or area', 'Sapporo');
    await pressButton('Clear filters');
    expect(await screen.findByText('Haru Sano')).toBeOnTheScreen();
  });

  test('overlong text names the limit instead of offering a retry', async () => {
    await fillField('Name or area', 'a'.repeat(61));
    await screen.findByText('Use at most 60 characters.');
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('shows progress while the listed results are those of earlier filters', async () => {
    jest.spyOn(phone.api, 'get').mockReturnValue(new Promise(() => {}));
    await fillField('Name or area', 'Sapporo');
    expect(await screen.findByLabelText('Loading')).toBeOnTheScreen();
  });
});
