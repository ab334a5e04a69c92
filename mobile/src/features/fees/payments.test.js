import { act, screen, waitFor, within } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices';

let server;
let club;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
});

const getToggle = (name) => screen.getByRole('switch', { name: `${name} paid` });

const pressToggle = (name) => pressRole('switch', `${name} paid`);

const openExpense = async (adapter = server.adapter) => {
  const phone = await launchApp({ ...server, adapter }, club.treasurer);
  await pressRole('tab', 'Fees');
  await pressButton(/Gym fee/);
  await screen.findByText('Mei Kudo');
  return phone;
};

/** An adapter that holds the response to each request matching `shouldHold` until released. */
const createHoldingAdapter = (shouldHold) => {
  const resolvers = [];
  return {
    adapter: async (config) => {
      const response = await server.adapter(config);
      if (shouldHold(config)) await new Promise((resolve) => resolvers.push(resolve));
      return response;
    },
    releaseResponses: () =>
      act(async () => {
        resolvers.splice(0).forEach((resolve) => resolve());
        await jest.advanceTimersByTimeAsync(10);
      }),
  };
};

test('several toggles show their requested status while they save', async () => {
  const { adapter, releaseResponses } = createHoldingAdapter(({ method }) => method === 'put');
  await openExpense(adapter);
  await pressToggle('Mei Kudo');
  await pressToggle('Aoi Mori');

  await waitFor(() => expect(screen.getAllByRole('button', { name: /Saving…/ }).length).toBe(2));
  expect(screen.getAllByRole('switch', { checked: true })).toHaveLength(2);
  expect(screen.getByText('2/3')).toBeOnTheScreen();
  await releaseResponses();
  expect(screen.getAllByText(/Marked by Kenji Ono/)).toHaveLength(2);
});

test('a refetch that predates a saved mark does not revert it', async () => {
  let isHolding = false;
  const { adapter, releaseResponses } = createHoldingAdapter(
    ({ method }) => isHolding && method === 'get',
  );
  await openExpense(adapter);
  isHolding = true;
  await pressToggle('Mei Kudo');
  await screen.findByText(/Marked by/);
  await pressToggle('Aoi Mori');
  await screen.findByText('2/3');
  await releaseResponses();
  expect(getToggle('Aoi Mori')).toBeChecked();
});

test.each([
  ['forbidden', /Mei Kudo\. You do not have permission/],
  ['timeout', /Mei Kudo\. The server did not answer/],
])('a toggle that fails with %s is reverted with the reason', async (mode, expectedMessage) => {
  await openExpense();
  server.setMode(mode);
  await pressToggle('Mei Kudo');
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  await waitFor(() => expect(getToggle('Mei Kudo')).not.toBeChecked());
});

test('an offline toggle fails immediately and is not sent on reconnect', async () => {
  const phone = await openExpense();
  await phone.setOnline(false);
  await pressToggle('Mei Kudo');
  expect(await screen.findByText(/Mei Kudo\. You are offline/)).toBeOnTheScreen();

  await phone.setOnline(true);
  await act(() => jest.advanceTimersByTimeAsync(5000));
  expect(server.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  expect(getToggle('Mei Kudo')).not.toBeChecked();
});

test.each([
  ['unpaid', ['Unpaid', '¥1,000']],
  ['paid', [/^Paid Jan/, 'Marked by Aoi Mori']],
])('a line that is %s has two status lines that never wrap', async (status, expectedLines) => {
  await club.admin.put(club.getPaymentPath(club.member), { status });
  await openExpense();
  const row = within(screen.getByRole('button', { name: /Mei Kudo/ }));
  expect(expectedLines.map((text) => row.getByText(text).props.numberOfLines)).toEqual([1, 1]);
});

test('a label that the header may truncate is repeated without a line limit', async () => {
  const label = 'Gym fee for the autumn city tournament in the annex hall';
  await club.admin.patch(club.expensePath, { label });
  await openExpense();
  expect(screen.getAllByText(label).at(-1)).not.toHaveProp('numberOfLines');
});

test.each([
  ['an earlier date', { paidAt: '2026-12-20T03:00:00.000Z' }],
  ['another method', { method: 'paypay' }],
])('Undo restores a payment with %s after it is marked unpaid', async (_description, details) => {
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid', ...details });
  await openExpense();
  await pressToggle('Mei Kudo');
  await pressButton('Undo');
  const { payments } = await club.member.get(club.expensePath);
  expect(payments).toMatchObject([{ status: 'paid', ...details }]);
});

test('marking today’s cash payment unpaid names the member', async () => {
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
  await openExpense();
  await pressToggle('Mei Kudo');
  expect(await screen.findByText('Marked Mei Kudo unpaid.')).toBeOnTheScreen();
});

test('a later edit removes the Undo of a mark', async () => {
  await openExpense();
  await pressToggle('Aoi Mori');
  await pressButton(/Mei Kudo/);
  await fillField('Note', 'Pays next week');
  await pressButton('Save');
  await screen.findByText('Saved the change for Mei Kudo.');
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('a late joiner who answered Yes is listed first', async () => {
  await club.admin.put(club.getAnswerPath(await club.join('Haru Sano')), { answer: 'yes' });
  await openExpense();
  expect(screen.getAllByText(/^(Aoi Mori|Haru Sano)$/)[0]).toHaveTextContent('Haru Sano');
});

test('the offline bar tells a treasurer that payments cannot be marked', async () => {
  const phone = await openExpense();
  await phone.setOnline(false);
  expect(await screen.findByText('Offline. Payments cannot be marked.')).toBeOnTheScreen();
});

test('a note is saved without changing the status', async () => {
  await openExpense();
  await pressButton(/Mei Kudo/);
  await fillField('Note', 'Pays next week');
  await pressButton('Save');
  expect(await screen.findByText(/Pays next week/)).toBeOnTheScreen();
  expect(getToggle('Mei Kudo')).not.toBeChecked();
});

test('a late joiner is added with an unpaid line', async () => {
  await club.join('Haru Sano');
  await openExpense();
  await pressButton('Add Haru Sano');
  expect(await screen.findByText('0/4')).toBeOnTheScreen();
  expect(getToggle('Haru Sano')).not.toBeChecked();
});

test('another treasurer’s mark appears without a refresh', async () => {
  await openExpense();
  await act(() => club.admin.put(club.getPaymentPath(club.member), { status: 'paid' }));
  expect(await screen.findByText(/Marked by Aoi Mori/)).toBeOnTheScreen();
});

test('a waived line leaves the count and has no toggle', async () => {
  await openExpense();
  await pressButton(/Mei Kudo/);
  await pressRole('radio', 'Waived');
  await pressButton('Save');
  expect(await screen.findByText('0/2')).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Mei Kudo paid' })).toBeNull();
});

test('a line is saved with its own amount and method', async () => {
  await openExpense();
  await pressButton(/Mei Kudo/);
  await pressRole('radio', 'Paid');
  await pressRole('radio', 'PayPay');
  await fillField('Amount', '５００円');
  await pressButton('Save');
  expect(await screen.findByText('¥500 · PayPay · Marked by Kenji Ono')).toBeOnTheScreen();
});
