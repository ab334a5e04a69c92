import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { listMembers, renameMember } from '../../api/teams';

// The API fake has no members without an account.
jest.mock('../../api/teams', () => ({
  ...jest.requireActual('../../api/teams'),
  listMembers: jest.fn(),
  renameMember: jest.fn(),
}));

test('an admin renames a member without an account', async () => {
  const server = createFakeServer();
  const { admin, team } = await server.createClub();
  const member = { userId: 'member-without-account', role: 'member', hasAccount: false };
  listMembers.mockResolvedValue([{ ...member, displayName: 'Haru Sano' }]);
  renameMember.mockResolvedValue({ ...member, displayName: 'Haruka Sano' });
  await launchApp(server, admin);
  await pressRole('tab', 'Me');
  for (const name of [/^My teams/, /Urawa TTC/, /Haru Sano/, 'Change name'])
    await pressButton(name);

  await fillField('Name', 'Haruka Sano');
  await pressButton('Save');

  await screen.findByRole('button', { name: 'Edit team' });
  expect(renameMember).toHaveBeenCalledWith(expect.anything(), {
    teamId: team.id,
    userId: member.userId,
    displayName: 'Haruka Sano',
  });
});
