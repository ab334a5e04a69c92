import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { linkMember } from '../../api/account';
import { listNotices } from '../../api/notifications';
import { listMembers } from '../../api/teams';

// The API fake has no members without an account.
jest.mock('../../api/account');
jest.mock('../../api/notifications', () => ({
  ...jest.requireActual('../../api/notifications'),
  listNotices: jest.fn(),
}));
jest.mock('../../api/teams', () => ({
  ...jest.requireActual('../../api/teams'),
  listMembers: jest.fn(),
}));

const LISTED_MEMBER = {
  userId: 'listed-member',
  displayName: 'MeiKudo',
  role: 'member',
  hasAccount: false,
};

let server;
let club;
let accountHolders;

beforeEach(async () => {
  server = createFakeServer();
  club = await server.createClub();
  accountHolders = (await club.admin.get(`/teams/${club.team.id}/members`)).items;
  listMembers.mockResolvedValue([...accountHolders, LISTED_MEMBER]);
  listNotices.mockResolvedValue([]);
  linkMember.mockReset().mockImplementation(async () => {
    listMembers.mockResolvedValue(accountHolders);
  });
});

const launchOnTeamScreen = async (user) => {
  await launchApp(server, user);
  await pressRole('tab', 'Me');
  for (const name of [/My teams/, /Urawa TTC/]) await pressButton(name);
  await screen.findByText('Kenji Ono');
};

const confirmLink = async () => {
  for (const name of ['Link', 'Link and move history']) await pressButton(name);
  await screen.findByText('The history now belongs to Mei Kudo.');
};

const expectLinkRequest = () =>
  expect(linkMember).toHaveBeenCalledWith(expect.anything(), {
    teamId: club.team.id,
    userId: LISTED_MEMBER.userId,
    accountUserId: club.member.id,
  });

test('Team shows a name match to an admin until it is linked', async () => {
  await launchOnTeamScreen(club.admin);
  await pressButton(/Link to Mei Kudo/);
  await confirmLink();
  await screen.findByRole('button', { name: /^Invite members/ });
  await waitFor(() => expect(screen.queryByText('Listed twice?')).not.toBeOnTheScreen());
});

test('Team shows no name match to a plain member', async () => {
  await launchOnTeamScreen(club.member);
  expect(screen.queryByText('Listed twice?')).toBeNull();
});

test('an account is linked from its own sheet', async () => {
  await launchOnTeamScreen(club.admin);
  await pressButton('Mei Kudo');
  await pressButton(/^Link to a listed name/);
  await pressRole('radio', 'MeiKudo');
  await confirmLink();
  expectLinkRequest();
});

describe('the notice of a name match', () => {
  const openNotice = async () => {
    const teamId = club.team.id;
    const { userId: memberId, displayName } = LISTED_MEMBER;
    listNotices.mockResolvedValue([
      {
        key: 'name-match',
        kind: 'memberNameMatched',
        data: { teamId, memberId, displayName, accountUserId: club.member.id },
        teamId,
        isRead: true,
        createdAt: new Date().toISOString(),
      },
    ]);
    await launchApp(server, club.admin);
    for (const name of [/^Notices/, /MeiKudo joined/]) await pressButton(name);
  };

  test('preselects the account', async () => {
    await openNotice();
    await confirmLink();
    expectLinkRequest();
  });

  test('offers no link after the member was removed', async () => {
    listMembers.mockResolvedValue(accountHolders);
    await openNotice();
    expect(await screen.findByText('Nothing to link')).toBeOnTheScreen();
  });
});
