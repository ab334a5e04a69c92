import { createClubWithPractice, GYM_FEE } from '../support/practices.js';
import {
  checkScreen,
  fillField,
  getButton,
  getText,
  openTab,
  pickDateTime,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const markPaid = async (page, name) => {
  const toggle = page.getByRole('switch', { name: `${name} paid` });
  await toggle.click();
  await expect(toggle).toBeChecked();
  await expect(toggle).toBeEnabled();
};

test('acceptance check 4: the unpaid badge stays until all three have paid', async ({
  server,
  openPhone,
}) => {
  const { treasurer } = await createClubWithPractice(server, { expense: GYM_FEE });
  const page = await openPhone(treasurer);
  const expenseRow = getButton(page, /^Gym fee/);
  await openTab(page, 'Fees');
  await expenseRow.click();
  await markPaid(page, 'Aoi Mori');
  await markPaid(page, 'Kenji Ono');
  await checkScreen(page, 'expense-detail');
  await tapButton(page, 'Back');
  await expect(expenseRow).toContainText('2/3');
  await expect(expenseRow).toContainText('Unpaid');

  await expenseRow.click();
  await markPaid(page, 'Mei Kudo');
  await tapButton(page, 'Back');
  await expect(expenseRow).toContainText('3/3');
  await expect(expenseRow).not.toContainText('Unpaid');
});

test('acceptance check 5: "Last month" on 31 March lists only February', async ({
  server,
  openPhone,
}) => {
  const { team, treasurer } = await server.createClub();
  const dueDates = { January: '2027-01-31', February: '2027-02-28', March: '2027-03-01' };
  for (const [month, dueDate] of Object.entries(dueDates)) {
    const dues = { label: `${month} dues`, amount: 2000, kind: 'membership', dueDate };
    await treasurer.post('/expenses', { teamId: team.id, ...dues });
  }
  const page = await openPhone(treasurer);
  await page.clock.setSystemTime('2027-03-31T12:00:00+09:00');
  await page.reload();
  await openTab(page, 'Fees');
  await expect(getButton(page, /dues/)).toHaveCount(3);
  await checkScreen(page, 'fees');

  await selectRadio(page, 'Last month');
  await expect(getButton(page, /dues/)).toHaveText([/^February dues/]);
  await expect(getText(page, 'Outstanding').locator('..')).toContainText('¥6,000');
});

test('acceptance check 6: a plain member sees only their own status', async ({
  server,
  openPhone,
}) => {
  const { member } = await createClubWithPractice(server, { expense: GYM_FEE });
  const page = await openPhone(member);
  await openTab(page, 'Fees');
  await expect(getText(page, 'You owe')).toBeVisible();
  await expect(getButton(page, 'New fee')).toBeHidden();
  await checkScreen(page, 'fees-member');
  await tapButton(page, /^Gym fee/);

  await expect(getText(page, 'Mei Kudo')).toBeVisible();
  await expect(getText(page, /Aoi Mori|Kenji Ono/)).toHaveCount(0);
  await expect(page.getByRole('switch')).toHaveCount(0);
  await expect(getButton(page, 'Edit fee')).toBeHidden();
  await checkScreen(page, 'expense-detail-member');
});

test('a treasurer creates a standalone expense', async ({ server, openPhone }) => {
  const { treasurer } = await server.createClub();
  const page = await openPhone(treasurer);
  await openTab(page, 'Fees');
  await expect(getText(page, 'No fees yet')).toBeVisible();
  await checkScreen(page, 'fees-empty');
  await tapButton(page, 'New fee');
  await fillField(page, 'Label', 'April dues');
  await fillField(page, 'Amount', '￥１，０００');
  await pickDateTime(page, 'Due date', '2027-04-30');
  await checkScreen(page, 'expense-editor');
  await tapButton(page, 'Save');

  await expect(page.getByRole('switch')).toHaveCount(3);
  await tapButton(page, 'Back');
  await expect(getButton(page, /^April dues/)).toContainText(/¥1,000.*Due Apr 30.*0\/3/);
});

test('twenty attendees are marked paid in two taps', async ({ server, openPhone }) => {
  const { admin, team, expensePath, getAnswerPath } = await createClubWithPractice(server, {
    expense: GYM_FEE,
  });
  const names = Array.from({ length: 17 }, (_, index) => `Player ${index + 1}`);
  const membersPath = `/teams/${team.id}/members`;
  await admin.post(membersPath, { names });
  for (const { userId } of (await admin.get(membersPath)).items) {
    await admin.post(`${expensePath}/payments`, { userId });
    await admin.put(getAnswerPath({ id: userId }), { answer: 'yes' });
  }
  const page = await openPhone(admin);
  await openTab(page, 'Fees');
  await tapButton(page, /^Gym fee/);

  await tapButton(page, 'All attendees paid');
  const submitButton = getButton(page, 'Mark 20 paid · ¥20,000');
  await expect(submitButton).toBeInViewport();
  await checkScreen(page, 'attendees-paid');
  await submitButton.click();
  await expect(getText(page, '20/20')).toBeVisible();
});
