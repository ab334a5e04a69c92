import { screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE, PRACTICE } from '../../../../test/support/practices';

let server;

beforeEach(() => {
  jest.setSystemTime(new Date(PRACTICE.start));
  server = createFakeServer();
});

const openEvent = async (user) => {
  const phone = await launchApp(server, user);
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
