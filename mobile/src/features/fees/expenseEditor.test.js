import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';
import { createClubWithPractice, GYM_FEE } from '../../../../test/support/practices';

let server;
let club;
let phone;

beforeEach(async () => {
  server = createFakeServer();
  club = await createClubWithPractice(server, { expense: GYM_FEE });
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
  phone = await launchApp(server, club.treasurer);
  await pressRole('tab', 'Fees');
});

const submitNewExpense = async (typedAmount) => {
  await pressButton('New fee');
  await fillField('Label', 'Dues');
  await fillField('Amount', typedAmount);
  await pressButton('Save');
};

const openEditor = async () => {
  await pressButton(/Gym fee/);
  await pressButton('Edit fee');
};

const submitStaleEdit = async () => {
  await openEditor();
  await fillField('Label', 'Hall fee');
  await act(async () => {
    await club.admin.patch(club.expensePath, { amount: 1200 });
    await jest.advanceTimersByTimeAsync(1000);
  });
  await pressButton('Save');
  await screen.findByText(/It now reads: Gym fee · ¥1,200/);
};

test('￥１，０００ is saved as 1000 yen', async () => {
  await submitNewExpense('￥１，０００');
  await screen.findByRole('heading', { name: 'Dues' });
  const { items } = await club.admin.get('/expenses');
  expect(items).toContainEqual(expect.objectContaining({ label: 'Dues', amount: 1000 }));
});

test.each([
  ['10.5', /^Enter whole yen/],
  ['-500', /cannot be negative/],
  ['1e3', /^Enter the amount in digits/],
  ['0', /from 1 to 1,000,000/],
])('the amount %s is refused with its cause', async (typedAmount, expectedMessage) => {
  await submitNewExpense(typedAmount);
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('an offline save fails immediately and keeps the input for a retry', async () => {
  await screen.findByText('Gym fee');
  await phone.setOnline(false);
  await submitNewExpense('2000');
  expect(await screen.findByText(/^You are offline/)).toBeOnTheScreen();

  await phone.setOnline(true);
  await pressButton('Save');
  expect(await screen.findByRole('heading', { name: 'Dues' })).toBeOnTheScreen();
});

describe('choosing Monthly dues after typing an amount', () => {
  beforeEach(async () => {
    await pressButton('New fee');
    await fillField('Amount', '1500');
    await pressButton(/Monthly dues/);
    await screen.findByRole('heading', { name: 'Set up monthly dues' });
  });

  test('keeps the amount', () => {
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('1500');
  });

  test('asks before Back discards it', async () => {
    await pressButton('Back');
    expect(await screen.findByRole('button', { name: 'Keep editing' })).toBeOnTheScreen();
  });
});

test('a 403 shows the permission message', async () => {
  server.setMode('forbidden');
  await submitNewExpense('2000');
  expect(await screen.findByText(/^You do not have permission/)).toBeOnTheScreen();
});

test('a confirmed stale edit overwrites only the edited fields', async () => {
  await submitStaleEdit();
  await pressButton('Save my changes');
  await screen.findByRole('heading', { name: 'Hall fee' });
  expect(await club.admin.get(club.expensePath)).toMatchObject({ label: 'Hall fee', amount: 1200 });
});

test('a declined stale edit keeps the typed text and saves nothing', async () => {
  await submitStaleEdit();
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Label')).toHaveDisplayValue('Hall fee');
  expect(await club.admin.get(club.expensePath)).toMatchObject({ label: 'Gym fee' });
});

test('deleting a paid expense states the count and sum of its payments', async () => {
  await openEditor();
  await pressButton('Delete fee');
  expect(await screen.findByText(/^1 person has already paid ¥1,000/)).toBeOnTheScreen();
});

test.each([
  ['Delete, keep in the books', false],
  ['Delete, it was handed back', true],
])('"%s" deletes the expense with refunded=%s', async (buttonName, refunded) => {
  const deleteRequest = jest.spyOn(phone.api, 'delete');
  await openEditor();
  await pressButton('Delete fee');
  await pressButton(buttonName);
  await screen.findByText('No fees yet');
  expect(deleteRequest).toHaveBeenCalledWith(club.expensePath, undefined, {
    confirm: true,
    paidAmount: 1000,
    refunded,
  });
});

test('a payment made while the deletion dialog is open repeats it with the new sum', async () => {
  await openEditor();
  await pressButton('Delete fee');
  await act(() => club.admin.put(club.getPaymentPath(club.admin), { status: 'paid' }));
  await pressButton('Delete, it was handed back');
  expect(await screen.findByText(/^2 people have already paid ¥2,000/)).toBeOnTheScreen();
});

test('a slow deletion does not close a screen that was opened since', async () => {
  let resolveDeletion;
  const pendingResponse = new Promise((resolve) => {
    resolveDeletion = resolve;
  });
  jest.spyOn(phone.api, 'delete').mockReturnValue(pendingResponse);
  await openEditor();
  await pressButton('Delete fee');
  await pressButton('Delete, keep in the books');
  await pressButton('Back');
  await pressButton('Back');
  await pressButton('New fee');

  await act(async () => {
    resolveDeletion();
    await jest.advanceTimersByTimeAsync(10);
  });
  expect(screen.getByRole('heading', { name: 'New fee' })).toBeOnTheScreen();
});

test('a slow save does not navigate after its form was left', async () => {
  let resolveSave;
  const pendingResponse = new Promise((resolve) => {
    resolveSave = resolve;
  });
  const { patch } = phone.api;
  jest
    .spyOn(phone.api, 'patch')
    .mockImplementation((...request) => pendingResponse.then(() => patch(...request)));
  await openEditor();
  await fillField('Amount', '1200');
  await pressButton('Save');
  await pressButton('Back');
  await pressButton('Discard');
  await pressButton('Back');
  await pressButton('New fee');

  await act(async () => {
    resolveSave();
    await jest.advanceTimersByTimeAsync(10);
  });
  expect(screen.getByRole('heading', { name: 'New fee' })).toBeOnTheScreen();
});

test('cancelling the deletion of a paid expense keeps it', async () => {
  await openEditor();
  await pressButton('Delete fee');
  await pressButton('Cancel');
  expect(await club.admin.get(club.expensePath)).toMatchObject({ paidCount: 1 });
});

test('an expense without payments is deleted after a plain confirmation', async () => {
  await openEditor();
  await act(async () => {
    await club.admin.put(club.getPaymentPath(club.member), { status: 'unpaid' });
    await jest.advanceTimersByTimeAsync(1000);
  });
  await pressButton('Delete fee');
  await pressButton('Delete');
  expect(await screen.findByText('No fees yet')).toBeOnTheScreen();
});

test.each(['expensePath', 'eventPath'])(
  'typed text is saved as a new expense after someone else deletes %s',
  async (pathName) => {
    await openEditor();
    await fillField('Label', 'Hall fee');
    await act(async () => {
      await club.admin.delete(`${club[pathName]}?confirm=true`);
      await jest.advanceTimersByTimeAsync(1000);
    });
    await pressButton('Save');
    await pressButton('Save as new');
    expect(await screen.findByRole('heading', { name: 'Hall fee' })).toBeOnTheScreen();
  },
);
