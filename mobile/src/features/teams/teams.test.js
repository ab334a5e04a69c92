import { DAY_MS } from '@takkyu/core/common/dates.js';
import { commonErrors } from '@takkyu/core/common/errors.js';
import { INVITE_DAYS, inviteCodesIn } from '@takkyu/core/teams/invites.js';
import { act, screen } from '@testing-library/react-native';
import { doublePress, fillField, pressButton, pressRole } from '../../../../test/screens/actions';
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

test('a member who leaves is told so', async () => {
  await launchOnMeTab(club.member);
  await openTeam();
  await pressButton('Leave team');
  await pressButton('Leave team');
  expect(await screen.findByText('You left Urawa TTC.')).toBeOnTheScreen();
});

describe('the only admin', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchOnMeTab(club.admin);
    await openTeam();
    await screen.findByText('Mei Kudo');
  });

  const selectRole = async (memberName, role) => {
    await pressButton(memberName);
    await pressRole('radio', role);
  };

  test('is refused before being asked to confirm leaving', async () => {
    await pressButton('Leave team');
    expect(await screen.findByText(/^You are the only admin/)).toBeOnTheScreen();
  });

  test('is refused before being asked to confirm stepping down', async () => {
    await selectRole(/Aoi Mori/, 'Member');
    expect(await screen.findByText(/^You are the only admin/)).toBeOnTheScreen();
  });

  test('is told that a role was changed', async () => {
    await selectRole(/Mei Kudo/, 'Admin');
    await pressButton('Make admin');
    expect(await screen.findByText('Mei Kudo’s role is now Admin.')).toBeOnTheScreen();
  });

  test('can cancel making a member an admin', async () => {
    await selectRole(/Mei Kudo/, 'Admin');
    await pressButton('Cancel');
    expect((await club.member.get(`/teams/${club.team.id}`)).role).toBe('member');
  });

  describe('with a role change in flight', () => {
    let rejectRequest;

    beforeEach(async () => {
      const response = new Promise((_resolve, reject) => {
        rejectRequest = reject;
      });
      jest.spyOn(phone.api, 'patch').mockReturnValueOnce(response);
      await selectRole(/Mei Kudo/, 'Treasurer');
    });

    test('sees it on the member’s row', async () => {
      expect(await screen.findByRole('button', { name: /Saving/ })).toHaveTextContent(/Mei Kudo/);
    });

    test('is told of its failure after closing the screen', async () => {
      await pressButton('Back');
      await act(async () => rejectRequest(commonErrors.timeout()));
      expect(await screen.findByText(/^The server did not answer/)).toBeOnTheScreen();
    });
  });

  test('is not shown a cached invite code that has expired', async () => {
    await phone.setOnline(false);
    jest.setSystemTime(Date.now() + (INVITE_DAYS + 1) * DAY_MS);
    await pressButton(/^Invite members/);
    expect(await screen.findByRole('button', { name: 'Create invite code' })).toBeOnTheScreen();
  });

  describe('sharing the invite', () => {
    let sharedText;

    beforeEach(async () => {
      await pressButton(/^Invite members/);
      await pressButton('Share invite');
      [sharedText] = phone.device.shareText.mock.lastCall;
    });

    test('names installing the app as the first step', () => {
      expect(sharedText).toContain('1. Install the Takkyu Biyori app');
    });

    test('sends text that can be pasted as the code', () => {
      expect(inviteCodesIn(sharedText)).toEqual([club.inviteCode]);
    });
  });

  describe('pasting a name that cannot be stored', () => {
    beforeEach(async () => {
      await pressButton(/^Add members by name/);
      await fillField('Names', 'Haru Sano\nJun\u0000Hara');
    });

    test('sees the cause in the preview', () => {
      expect(screen.getByText(/character that cannot be saved/)).toBeOnTheScreen();
    });

    test('is referred to the preview on submitting', async () => {
      await pressButton('Add 2 members');
      expect(await screen.findByText(/^Correct the names marked/)).toBeOnTheScreen();
    });
  });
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
  await doublePress(saveButton);
  await screen.findByText('1 member');
  expect(server.requests.filter(({ body }) => body?.name === 'Morning Club')).toHaveLength(1);
});
