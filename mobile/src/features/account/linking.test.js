import { accountErrors } from '@takkyu/core/account/errors.js';
import { screen } from '@testing-library/react-native';
import { pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { linkMember } from '../../api/account';
import { listMembers } from '../../api/teams';

// The API fake has no members without an account.
jest.mock('../../api/account');
jest.mock('../../api/teams', () => ({
  ...jest.requireActual('../../api/teams'),
  listMembers: jest.fn(),
}));

const MEMBER_WITHOUT_ACCOUNT = {
  userId: 'member-without-account',
  displayName: '松本さん',
  role: 'member',
  hasAccount: false,
};

beforeEach(async () => {
  const server = createFakeServer();
  const { admin, team } = await server.createClub();
  const { items } = await admin.get(`/teams/${team.id}/members`);
  listMembers.mockResolvedValue([...items, MEMBER_WITHOUT_ACCOUNT]);
  await launchApp(server, admin, { locale: 'ja-JP' });
  await pressRole('tab', 'マイページ');
  for (const name of [/^所属チーム/, /Urawa TTC/, /松本さん/, /^アカウントに引き継ぐ/]) {
    await pressButton(name);
  }
});

test('a name that ends in an honorific gets no second one', async () => {
  expect(await screen.findByText(/^松本さんのアカウント/)).toBeOnTheScreen();
});

describe('a refusal for a shared match', () => {
  beforeEach(async () => {
    linkMember.mockRejectedValue(accountErrors.sharedMatch({ details: { date: '2020-12-05' } }));
    await pressRole('radio', 'Mei Kudo');
    await pressButton('引き継ぐ');
    await pressButton('記録を引き継ぐ');
    await screen.findByRole('alert');
  });

  test('formats the date of the match', () => {
    expect(screen.getByText(/^2020年12月5日の同じ試合/)).toBeOnTheScreen();
  });

  test('is hidden when another account is selected', async () => {
    await pressRole('radio', 'Kenji Ono');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});
