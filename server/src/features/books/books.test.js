import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';
import { GYM_FEE, createClubWithPractice } from '../../../../test/support/practices.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
beforeEach(() => server.clock.set('2027-01-07T12:00:00+09:00'));

const GYM_HIRE = { date: '2027-01-05', kind: 'gymHire', label: 'Komaba', amount: 2400 };

/** A practice for which `member` has paid 1,000. */
const createClubWithBooks = async () => {
  const club = await createClubWithPractice(server, { expense: GYM_FEE });
  await club.admin.put(club.getPaymentPath(club.member), { status: 'paid' });
  const booksPath = `/teams/${club.team.id}/books`;
  const getStatement = async (query = '') =>
    (await club.treasurer.get(`${booksPath}?${query}`)).statement;
  const downloadCsv = async (fileName) => {
    const url = `${booksPath}/${fileName}?language=en`;
    return (await club.treasurer.http.get(url, { responseType: 'arraybuffer' })).data.toString();
  };
  return { ...club, booksPath, getStatement, downloadCsv };
};

test('the fiscal year is April to March by default', async () => {
  const { getStatement } = await createClubWithBooks();
  const { from, to } = await getStatement();
  assert.deepEqual([from, to], ['2026-04-01', '2027-03-31']);
});

test('a team sets the first month of its fiscal year', async () => {
  const { admin, booksPath, getStatement } = await createClubWithBooks();
  await admin.put(`${booksPath}/settings`, { fiscalStartMonth: 1, openingBalance: 0 });
  assert.equal((await getStatement()).to, '2027-12-31');
});

test("income counts on the day it was paid, in the server's zone", async () => {
  const { admin, member, getPaymentPath, getStatement } = await createClubWithBooks();
  await admin.put(getPaymentPath(member), { paidAt: '2026-03-31T15:00:00Z' });
  assert.deepEqual((await getStatement()).months[0], {
    month: '2026-04-01',
    income: 1000,
    spending: 0,
  });
  assert.equal((await getStatement('year=2025')).income.total, 0);
});

test('arrears exclude lines that are not yet due', async () => {
  const { getStatement } = await createClubWithBooks();
  assert.equal((await getStatement()).arrears, 0);
});

test("a later payment does not change a closed year's arrears", async () => {
  const { admin, getPaymentPath, getStatement } = await createClubWithBooks();
  server.clock.set('2027-04-02T12:00:00+09:00');
  await admin.put(getPaymentPath(admin), { status: 'paid' });
  assert.equal((await getStatement('year=2026')).arrears, 2000);
  assert.equal((await getStatement('year=2027')).arrears, 1000);
});

for (const pathName of ['eventPath', 'expensePath']) {
  test(`deleting ${pathName} keeps collected money in the books`, async () => {
    const club = await createClubWithBooks();
    await club.admin.delete(`${club[pathName]}?confirm=true`);
    const { statement, items } = await club.admin.get(club.booksPath);
    assert.deepEqual([statement.closing, items[0].source], [1000, 'deletedExpense']);
  });

  test(`deleting ${pathName} with refunded=true removes the money`, async () => {
    const club = await createClubWithBooks();
    await club.admin.delete(`${club[pathName]}?confirm=true&refunded=true`);
    assert.equal((await club.getStatement()).closing, 0);
  });
}

test('the ledger is paginated, latest first', async () => {
  const { admin, booksPath } = await createClubWithBooks();
  await admin.post(`${booksPath}/entries`, GYM_HIRE);
  const firstPage = await admin.get(`${booksPath}?limit=1`);
  const secondPage = await admin.get(`${booksPath}?limit=1&cursor=${firstPage.next}`);
  assert.deepEqual(
    [firstPage.items[0].label, secondPage.items[0].label, secondPage.next],
    ['Gym fee', 'Komaba', null],
  );
});

test('an edit from a stale copy of an entry is refused', async () => {
  const { admin, booksPath, getStatement } = await createClubWithBooks();
  const entry = await admin.post(`${booksPath}/entries`, GYM_HIRE);
  const entryPath = `${booksPath}/entries/${entry.id}`;
  await admin.put(entryPath, { ...entry, amount: 3000 });
  await assert.rejects(admin.put(entryPath, entry), { code: 'staleEdit' });
  assert.equal((await getStatement()).spending.total, 3000);
});

test('a repeated create does not revive a deleted entry', async () => {
  const { admin, booksPath } = await createClubWithBooks();
  const entry = await admin.post(`${booksPath}/entries`, GYM_HIRE);
  await admin.delete(`${booksPath}/entries/${entry.id}`);
  await assert.rejects(admin.post(`${booksPath}/entries`, entry), { status: 404 });
});

test('the statement CSV has a byte-order mark, and a negative balance is a number', async () => {
  const { admin, booksPath, downloadCsv } = await createClubWithBooks();
  await admin.post(`${booksPath}/entries`, GYM_HIRE);
  const csv = await downloadCsv('statement.csv');
  assert.match(csv, /^\uFEFF"Statement"/);
  assert.match(csv, /"Closing balance",,-1400\r\n/);
});

test("the statement CSV lists a day's income before its spending", async () => {
  const { admin, booksPath, downloadCsv } = await createClubWithBooks();
  const lowestId = '00000000-0000-4000-8000-000000000000';
  await admin.post(`${booksPath}/entries`, {
    ...GYM_HIRE,
    id: lowestId,
    date: '2027-01-07',
    amount: 400,
  });
  assert.match(await downloadCsv('statement.csv'), /,1000,,1000\r\n.*"Komaba",,400,600/);
});

test("the statement CSV names a fee's event and its date", async () => {
  const { downloadCsv } = await createClubWithBooks();
  assert.match(await downloadCsv('statement.csv'), /"Gym fee \(2027-01-09 Practice\)"/);
});

test("a deleted practice's ledger row keeps its date", async () => {
  const { admin, eventPath, booksPath } = await createClubWithBooks();
  await admin.delete(`${eventPath}?confirm=true`);
  assert.equal((await admin.get(booksPath)).items[0].eventDate, '2027-01-09');
});

test('a spending entry leaves openingBalance null', async () => {
  const { admin, booksPath } = await createClubWithBooks();
  await admin.post(`${booksPath}/entries`, GYM_HIRE);
  assert.equal((await admin.get(booksPath)).settings.openingBalance, null);
});

test('the name =1+1 stays text in the payments CSV', async () => {
  const { member, downloadCsv } = await createClubWithBooks();
  await member.patch('/me', { displayName: '=1+1' });
  assert.match(await downloadCsv('payments.csv'), /"'=1\+1","Paid",1000,"2027-01-07","Cash"/);
});

test('an invalid period is refused', async () => {
  const { getStatement } = await createClubWithBooks();
  for (const query of [
    'from=2027-01-01',
    'to=2027-01-01',
    'from=2027-02-01&to=2027-01-01',
    'year=1',
  ]) {
    await assert.rejects(getStatement(query), { status: 400 });
  }
});
