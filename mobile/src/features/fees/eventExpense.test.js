import { screen } from '@testing-library/react-native';
import { createAdapter } from '../../../../test/fakes/api/adapter';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE, PRACTICE } from '../../../../test/support/practices';

let server;

beforeEach(() => {
  jest.setSystemTime(new Date(PRACTICE.start));
  server = createFakeServer();
});

const openEvent = async (user, adapter = server.adapter) => {
  const phone = await launchApp({ ...server, adapter }, user);
  await pressRole('radio', 'List');
  await pressButton('Practice');
  await screen.findByRole('heading', { name: 'Practice' });
  return phone;
};

test('a treasurer attaches an expense whose due date follows the event', async () => {
  const { treasurer, eventPath } = await createClubWithPractice(server);
  await openEvent(treasurer);
  await pressButton('Add a fee');
  await fillField('Label', 'Balls');
  await fillField('Amount', '300');
  await pressButton('Save');
  expect(await screen.findByText('Balls · ¥300')).toBeOnTheScreen();
  const { expense } = await treasurer.get(eventPath);
  expect(expense).toMatchObject({ kind: 'participation', dueDateFollowsEvent: true });
});

test('a treasurer marks a payment on the event', async () => {
  const { treasurer } = await createClubWithPractice(server, { expense: GYM_FEE });
  await openEvent(treasurer);
  await pressRole('switch', 'Mei Kudo paid');
  expect(await screen.findByText(/^Paid Jan/)).toBeOnTheScreen();
  expect(screen.getByText('1/3 paid')).toBeOnTheScreen();
});

test('all lines of a loaded event are readable offline', async () => {
  const { treasurer, team, event, join } = await createClubWithPractice(server);
  await Promise.all(['Haru Sano', 'Ren Abe', 'Yui Ito'].map((name) => join(name)));
  await treasurer.post('/expenses', { ...GYM_FEE, teamId: team.id, eventId: event.id });
  const phone = await openEvent(treasurer);
  expect(await screen.findAllByRole('switch')).toHaveLength(5);

  await phone.setOnline(false);
  await pressButton('Show all 6 payments');
  await screen.findByRole('heading', { name: 'Gym fee' });
  expect(screen.getAllByRole('switch')).toHaveLength(6);
});

test('a plain member has no toggles on the event', async () => {
  const { member } = await createClubWithPractice(server, { expense: GYM_FEE });
  await openEvent(member);
  await screen.findByText('Gym fee · ¥1,000');
  expect(screen.queryByRole('switch')).toBeNull();
});

test('a treasurer adds an attending late joiner on the event', async () => {
  const club = await createClubWithPractice(server, { expense: GYM_FEE });
  await club.admin.put(club.getAnswerPath(await club.join('Haru Sano')), { answer: 'yes' });
  await openEvent(club.treasurer);
  await pressButton('Add Haru Sano');
  expect(await screen.findByText('0/4 paid')).toBeOnTheScreen();
});

test('a late joiner is told that they have no line yet', async () => {
  const { join } = await createClubWithPractice(server, { expense: GYM_FEE });
  await openEvent(await join('Haru Sano'));
  expect(await screen.findByText(/^You have not been added to this fee yet/)).toBeOnTheScreen();
});

test('the cancel sheet names the sum already paid', async () => {
  const club = await createClubWithPractice(server, { expense: GYM_FEE });
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
  await openEvent(club.admin);
  await pressButton('Cancel this event');
  expect(await screen.findByText(/^1 person has paid ¥1,000/)).toBeOnTheScreen();
});

test('the cancel sheet names the members without the app', async () => {
  const { admin, team, member } = await createClubWithPractice(server);
  const membersPath = `/teams/${team.id}/members`;
  // The API fake has no members without an account.
  const items = (await admin.get(membersPath)).items.map((item) => ({
    ...item,
    hasAccount: item.userId !== member.id,
  }));
  const membersAdapter = createAdapter(() => ({ status: 200, body: { items, next: null } }));
  await openEvent(admin, (config) =>
    config.url === membersPath ? membersAdapter(config) : server.adapter(config),
  );
  await pressButton('Cancel this event');
  expect(await screen.findByText(/without the app yourself: Mei Kudo$/)).toBeOnTheScreen();
});
