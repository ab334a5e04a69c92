import { act, screen } from '@testing-library/react-native';
import { createAdapter } from '../../../../test/fakes/api/adapter';
import {
  doublePressButton,
  fillField,
  pressButton,
  pressRole,
} from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices';

let server;
let club;
let stubbedBodies;
let stubbedRequests;

// The API fake has no balance or settlement routes.
const stubAdapter = createAdapter((request) => {
  stubbedRequests.push(request);
  return { status: 200, body: stubbedBodies[request.path] };
});

const stubTeamRoute = (path, body) => {
  stubbedBodies[`/teams/${club.team.id}${path}`] = body;
};

const listSettlements = () =>
  stubbedRequests.filter(({ path }) => path.endsWith('/settlements')).map(({ body }) => body);

const getMemberLine = () => ({
  expenseId: club.event.expenseId,
  userId: club.member.id,
  amount: 1000,
});

const launchOnFeesTab = async (user = club.treasurer) => {
  const adapter = (config) =>
    config.url in stubbedBodies ? stubAdapter(config) : server.adapter(config);
  await launchApp({ ...server, adapter }, user);
  await pressRole('tab', 'Fees');
};

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
  stubbedBodies = {};
  stubbedRequests = [];
  stubTeamRoute('/settlements', { payments: [] });
});

describe('All attendees paid', () => {
  beforeEach(async () => {
    await club.admin.put(club.getAnswerPath(club.member), { answer: 'yes' });
    await launchOnFeesTab();
    await pressButton(/Gym fee/);
    await pressButton('All attendees paid');
  });

  test('a double tap sends one settlement', async () => {
    await doublePressButton('Mark 1 paid · ¥1,000');
    expect(listSettlements()).toEqual([{ lines: [getMemberLine()], method: 'cash' }]);
  });

  test('Undo after a later mark reverts only that mark', async () => {
    const payment = await act(() =>
      club.admin.put(club.getPaymentPath(club.member), { status: 'paid' }),
    );
    stubTeamRoute('/settlements', { payments: [payment] });
    await pressRole('checkbox', /^Kenji Ono/);
    await pressButton(/^Mark \d paid/);
    await screen.findByRole('button', { name: 'Undo' });
    await pressRole('switch', 'Aoi Mori paid');
    await screen.findByText('Marked Aoi Mori paid.');
    await pressButton('Undo');
    await screen.findByText('Undone.');
    expect(screen.getByRole('switch', { checked: true })).toHaveAccessibleName('Mei Kudo paid');
  });

  test('"Everyone" selects every line', async () => {
    await pressRole('checkbox', /^Everyone/);
    expect(screen.getByRole('button', { name: 'Mark 3 paid · ¥3,000' })).toBeEnabled();
  });

  test('closing a changed selection asks first and can keep it', async () => {
    await pressRole('checkbox', /^Aoi Mori/);
    await pressButton('Close');
    await pressButton('Keep editing');
    expect(screen.getByRole('checkbox', { name: /^Aoi Mori/ })).toBeChecked();
  });

  test('an unchanged selection closes without asking', async () => {
    await pressButton('Close');
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });
});

describe('Split a total', () => {
  beforeEach(async () => {
    await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
    await launchOnFeesTab();
    await pressButton(/Gym fee/);
    await pressButton('Waive or split');
    await pressButton('Split a total');
  });

  test('the preview counts only those who take a share', async () => {
    await fillField('Total', '2000');
    expect(screen.getByText('2 people each pay')).toBeOnTheScreen();
  });

  test.each([
    ['２，４００円', '¥700'],
    ['2001', '¥500–¥501'],
  ])('the total %s previews shares of %s', async (typedTotal, expectedShares) => {
    await fillField('Total', typedTotal);
    expect(screen.getByText(expectedShares)).toBeOnTheScreen();
  });

  test.each(['1001', '10.5'])('the total %s has no preview', async (typedTotal) => {
    await fillField('Total', typedTotal);
    expect(screen.queryByText(/each pay/)).toBeNull();
  });
});

describe('Settle all', () => {
  beforeEach(async () => {
    const balance = {
      userId: club.member.id,
      displayName: 'Mei Kudo',
      membership: 'active',
      arrears: 1000,
      arrearsCount: 1,
      upcoming: 0,
    };
    const dueLine = { ...getMemberLine(), label: 'Gym fee', dueDate: '2027-01-01' };
    stubTeamRoute('/balances', {
      members: [balance],
      collectedToday: { cash: 0, paypay: 0, transfer: 0 },
      paymentNote: '',
    });
    stubTeamRoute(`/balances/${club.member.id}`, { due: [dueLine], upcoming: [], paymentNote: '' });
    await launchOnFeesTab();
    await pressButton('By member');
    await pressButton(/Mei Kudo/);
  });

  test('a double tap sends one settlement', async () => {
    await doublePressButton('Settle all · ¥1,000');
    expect(listSettlements()).toEqual([{ lines: [getMemberLine()], method: 'cash' }]);
  });

  test('the settlement has the selected method', async () => {
    await pressRole('radio', 'PayPay');
    await pressButton('Settle all · ¥1,000');
    expect(listSettlements()).toMatchObject([{ method: 'paypay' }]);
  });
});

test('"What to pay" names the treasurer if the team has no payment note', async () => {
  stubTeamRoute(`/balances/${club.member.id}`, { due: [], upcoming: [], paymentNote: '' });
  await launchOnFeesTab(club.member);
  await pressButton('What to pay');
  expect(await screen.findByText('Ask Kenji Ono.')).toBeOnTheScreen();
});
