import { readFile } from 'node:fs/promises';
import { toZonedDay } from '../../server/src/platform/timeZone.js';
import { buildOccurrence, createClubWithPractice, GYM_FEE } from '../support/practices.js';
import {
  checkScreen,
  confirmDialog,
  fillField,
  getButton,
  getText,
  openTab,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const getCheckbox = (page, name) => page.getByRole('checkbox', { name });

const downloadCsv = async (page, buttonName) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, buttonName),
  ]);
  return readFile(await download.path(), 'utf8');
};

test("a practice's collection reaches the year's statement and its CSV", async ({
  server,
  openPhone,
}) => {
  const { admin, treasurer, getAnswerPath } = await createClubWithPractice(server, {
    // Books opens on the current fiscal year.
    ...buildOccurrence(toZonedDay(new Date(), server.context.settings.TIME_ZONE)),
    expense: GYM_FEE,
  });
  for (const user of [admin, treasurer]) await admin.put(getAnswerPath(user), { answer: 'yes' });
  const page = await openPhone(treasurer);
  await openTab(page, 'Fees');
  await tapButton(page, /^Gym fee/);

  await test.step('waive the absentee', async () => {
    await tapButton(page, 'Waive or split');
    await confirmDialog(page, 'Charge attendees only');
    await expect(getCheckbox(page, 'Mei Kudo')).not.toBeChecked();
    await checkScreen(page, 'charge-attendees');
    await tapButton(page, 'Charge 2, waive 1');
    await expect(getText(page, '0/2')).toBeVisible();
  });

  await test.step('mark the attendees paid, undo it, and mark them again', async () => {
    await tapButton(page, 'All attendees paid');
    await tapButton(page, 'Mark 2 paid · ¥2,000');
    await expect(getText(page, '2 payments recorded, ¥2,000.')).toBeVisible();
    await tapButton(page, 'Undo');
    await tapButton(page, 'All attendees paid');
    await tapButton(page, 'Mark 2 paid · ¥2,000');
    await expect(getText(page, 'All paid')).toBeVisible();
    await tapButton(page, 'Back');
  });

  await test.step('enter the opening balance and the gym hire', async () => {
    await tapButton(page, 'Books');
    await tapButton(page, 'Books settings');
    await fillField(page, 'Starting balance', '１０，０００円');
    await tapButton(page, 'Save');
    await tapButton(page, 'Add an entry');
    await fillField(page, 'Amount', '2400');
    await checkScreen(page, 'entry-editor');
    await tapButton(page, 'Save');
    await expect(getButton(page, /^Gym hire/)).toContainText('−¥2,400');
    await checkScreen(page, 'cashbook');
  });

  await selectRadio(page, 'Statement');
  await checkScreen(page, 'statement');
  const statementCsv = await downloadCsv(page, 'Share the statement (CSV)');
  expect(statementCsv).toMatch(/^\uFEFF"Statement","Urawa TTC"/);
  expect(statementCsv).toContain('"Income","Participation fees",2000');
  expect(statementCsv).toContain('"Closing balance",,9600');
  expect(await downloadCsv(page, 'Share who has paid (CSV)')).toContain('"Mei Kudo","Waived",0');
});

test('"Settle all" leaves upcoming fees, and the member sees how to pay them', async ({
  server,
  openPhone,
}) => {
  const { team, treasurer, member } = await server.createClub();
  const createExpense = (fields) => treasurer.post('/expenses', { teamId: team.id, ...fields });
  await createExpense({ label: 'Shirt', amount: 4800, dueDate: '2020-12-01' });
  await createExpense({ label: 'Camp', amount: 1500, dueDate: '2120-12-01' });
  const page = await openPhone(treasurer);
  await openTab(page, 'Fees');
  await tapButton(page, 'By member');

  await test.step('set up monthly dues and the note on how to pay', async () => {
    await tapButton(page, /^Monthly dues/);
    await tapButton(page, 'Set up monthly dues');
    await fillField(page, 'Amount', '1500');
    await selectRadio(page, 'Next month');
    await checkScreen(page, 'monthly-dues-editor');
    await tapButton(page, 'Save');
    await expect(getButton(page, /^Dues/)).toContainText('¥1,500');
    await tapButton(page, 'Back');
    await tapButton(page, /^How to pay/);
    await fillField(page, 'Note for every member', 'Cash at practice');
    await tapButton(page, 'Save');
  });

  await test.step('settle one member and remind the other', async () => {
    await tapButton(page, /Mei Kudo/);
    await expect(getCheckbox(page, 'Camp')).not.toBeChecked();
    await checkScreen(page, 'member-balance');
    await tapButton(page, 'Settle all · ¥4,800');
    await expect(getButton(page, /Mei Kudo/)).toContainText('¥0');
    await tapButton(page, 'Remind those who owe');
    await confirmDialog(page, 'Send reminder');
    await expect(getText(page, 'Reminded 1 member.')).toBeVisible();
    await checkScreen(page, 'balances');
  });

  const memberPage = await openPhone(member);
  await openTab(memberPage, 'Fees');
  await tapButton(memberPage, 'What to pay');
  await expect(getText(memberPage, 'Cash at practice')).toBeVisible();
  await expect(getButton(memberPage, /^Camp/)).toContainText('¥1,500');
  await checkScreen(memberPage, 'own-balance');
});
