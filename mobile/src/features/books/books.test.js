import { screen } from '@testing-library/react-native';
import { createAdapter } from '../../../../test/fakes/api/adapter';
import { fillField, pickDateTime, pressButton, pressRole } from '../../../../test/screens/actions';
import { createFakeServer, launchApp } from '../../../../test/screens/testPhone';

const buildEmptyBooks = (openingBalance) => ({
  settings: { fiscalStartMonth: 4, openingBalance },
  statement: {
    year: 2026,
    from: '2026-04-01',
    to: '2027-03-31',
    opening: openingBalance ?? 0,
    income: { total: 0, kinds: [] },
    spending: { total: 0, kinds: [] },
    closing: openingBalance ?? 0,
    arrears: 0,
    months: [{ month: '2026-04-01', income: 0, spending: 0 }],
  },
  items: [],
  next: null,
});

const openBooks = async ({ openingBalance = null } = {}) => {
  const server = createFakeServer();
  const { treasurer } = await server.createClub();
  // The API fake has no books routes.
  const booksAdapter = createAdapter(({ method, body }) => ({
    status: 200,
    body: method === 'GET' ? buildEmptyBooks(openingBalance) : body,
  }));
  const adapter = (config) =>
    config.url.includes('/books') ? booksAdapter(config) : server.adapter(config);
  await launchApp({ ...server, adapter }, treasurer);
  await pressRole('tab', 'Fees');
  await pressButton('Books');
  await screen.findByText('Fiscal 2026');
};

test('new books lead to the starting balance', async () => {
  await openBooks();
  await pressButton('Enter the starting balance');
  expect(screen.getByLabelText('Starting balance')).toBeOnTheScreen();
});

test('books with a starting balance of 0 do not ask for one', async () => {
  await openBooks({ openingBalance: 0 });
  expect(screen.queryByRole('button', { name: 'Enter the starting balance' })).toBeNull();
});

test('moving the start of a range past its end moves both', async () => {
  await openBooks();
  await pressRole('radio', 'Range');
  await pickDateTime('From', new Date(2027, 4, 1));
  expect(screen.getByRole('button', { name: 'To: Sat, May 1, 2027' })).toBeOnTheScreen();
});

test('tapping Spending again keeps the selected category', async () => {
  await openBooks();
  await pressButton('Add an entry');
  await pressButton('Category: Gym hire');
  await pressRole('radio', 'Balls and equipment');
  await pressRole('radio', 'Spending');
  expect(screen.getByRole('button', { name: 'Category: Balls and equipment' })).toBeOnTheScreen();
});

test('an entry outside the shown period is confirmed with its amount and date', async () => {
  await openBooks();
  await pressButton('Add an entry');
  await fillField('Amount', '2400');
  await pickDateTime('Date', new Date(2026, 2, 31));
  await pressButton('Save');
  expect(await screen.findByText('Recorded ¥2,400 on Mar 31, 2026.')).toBeOnTheScreen();
});
