import { HOUR_MS } from '@takkyu/core/common/dates.js';
import { createClubWithPractice } from '../support/practices.js';
import {
  checkScreen,
  getButton,
  getText,
  openTab,
  selectOption,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const [AOI, KENJI, MEI, HARU, REN] = ['Aoi Mori', 'Kenji Ono', 'Mei Kudo', 'Haru Sano', 'Ren Abe'];

const recordWin = async (page, winner, loser, loserPoints = 5) => {
  await tapButton(page, `${winner} vs ${loser}: not played`);
  await tapButton(page, 'Enter score');
  await tapButton(page, `Loser scored ${loserPoints}`);
  await tapButton(page, `Loser scored ${loserPoints}`);
  await tapButton(page, 'Save');
};

const scorePoints = async (page, name, count) => {
  for (let index = 0; index < count; index += 1)
    await tapButton(page, new RegExp(`^${name}, points`));
};

test('two phones run a five-player league from an event into the rankings', async ({
  server,
  openPhone,
}) => {
  test.slow();
  const now = Date.now();
  const { admin, treasurer, member, join, getAnswerPath } = await createClubWithPractice(server, {
    start: new Date(now).toISOString(),
    end: new Date(now + HOUR_MS).toISOString(),
  });
  for (const user of [admin, treasurer, member, await join(HARU), await join(REN)]) {
    await admin.put(getAnswerPath(user), { answer: 'yes' });
  }
  await join('Yui Oda');
  const [meiPage, aoiPage] = await Promise.all([openPhone(member), openPhone(admin)]);

  await test.step('Mei starts the league with the Yes answers ticked', async () => {
    await tapButton(meiPage, /\d:\d\d Practice/);
    await tapButton(meiPage, /round robin/i);
    await expect(meiPage.getByRole('checkbox', { checked: true })).toHaveCount(5);
    await checkScreen(meiPage, 'league-players');
    await tapButton(meiPage, 'Next');
    await selectRadio(meiPage, '3');
    await expect(getText(meiPage, '10 matches in 5 rounds')).toBeVisible();
    await checkScreen(meiPage, 'league-settings');
    await tapButton(meiPage, 'Start');
  });

  await test.step('Aoi scores one match on the scoreboard', async () => {
    await openTab(aoiPage, 'Matches');
    await tapButton(aoiPage, 'Round robin');
    await expect(getText(aoiPage, '0 of 10 played')).toBeVisible();
    await checkScreen(aoiPage, 'leagues');
    await tapButton(aoiPage, /0 of 10 played/);
    await tapButton(aoiPage, `${AOI} vs ${KENJI}: not played`);
    await checkScreen(aoiPage, 'league-pairing');
    await tapButton(aoiPage, 'Use scoreboard');
    await scorePoints(aoiPage, AOI, 11);
    await scorePoints(aoiPage, KENJI, 4);
    await scorePoints(aoiPage, AOI, 10);
    await expect(getText(aoiPage, 'Match point')).toBeVisible();
    await checkScreen(aoiPage, 'scoreboard');
    await scorePoints(aoiPage, AOI, 1);
    await tapButton(aoiPage, 'Save match');
    await expect(getButton(meiPage, `${KENJI} vs ${AOI}: 0–2`)).toBeVisible();
    await selectRadio(meiPage, 'Order of play');
    await checkScreen(meiPage, 'league-order');
    await selectRadio(meiPage, 'Results');
  });

  await test.step('both phones fill the table, with a three-way tie for second', async () => {
    for (const loser of [MEI, HARU, REN]) await recordWin(aoiPage, AOI, loser);
    await expect(getButton(meiPage, `${AOI} vs ${REN}: 2–0`)).toBeVisible();
    for (const winner of [KENJI, MEI, HARU]) await recordWin(meiPage, winner, REN);
    await recordWin(meiPage, MEI, KENJI, 2);
    await recordWin(aoiPage, KENJI, HARU, 5);
    await recordWin(meiPage, HARU, MEI, 9);
    for (const page of [meiPage, aoiPage]) {
      await expect(getText(page, 'Final standings')).toBeVisible();
      await expect(getText(page, 'Tie decided by points scored, 40/26')).toBeVisible();
    }
    await checkScreen(meiPage, 'league-table');
  });

  await test.step('the matches count in the rankings and the rating', async () => {
    await tapButton(aoiPage, 'Back');
    await expect(getText(aoiPage, `Winner: ${AOI}`)).toBeVisible();
    await tapButton(aoiPage, 'Back');
    await tapButton(aoiPage, 'Rankings');
    await expect(getButton(aoiPage, /^1 .*Aoi Mori 100% 4 W · 0 L/)).toBeVisible();
    await selectOption(aoiPage, 'Order', 'By rating');
    const topRow = getButton(aoiPage, /^1 .*Aoi Mori.*1560/);
    await expect(topRow).toBeVisible();
    await checkScreen(aoiPage, 'rankings-rating');
    await topRow.click();
    await expect(getText(aoiPage, /^\+60 since/)).toBeVisible();
    await checkScreen(aoiPage, 'record-rating');
  });
});
