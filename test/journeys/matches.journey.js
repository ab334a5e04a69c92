import { HOUR_MS } from '@takkyu/core/common/dates.js';
import { createMatchClub } from '../support/matches.js';
import { createClubWithPractice } from '../support/practices.js';
import {
  checkScreen,
  fillField,
  getButton,
  getText,
  openTab,
  pickDateTime,
  selectOption,
  selectRadio,
  tapButton,
} from './support/actions.js';
import { expect, test } from './support/fixtures.js';

const tapLoserPoints = async (page, ...loserPoints) => {
  for (const points of loserPoints) await tapButton(page, `Loser scored ${points}`);
};

test('acceptance check 7: 11–10 blocks saving, and 12–10 is accepted', async ({
  server,
  openPhone,
}) => {
  const { member, matchesPath } = await createMatchClub(server);
  const page = await openPhone(member);
  const scoreError = getText(page, 'A game is won by two points, such as 12–10.');
  await openTab(page, 'Matches');
  await expect(getText(page, 'No matches yet')).toBeVisible();
  await checkScreen(page, 'matches-empty');
  await tapButton(page, 'Record a match');
  await tapButton(page, 'Kenji Ono');
  await tapButton(page, 'Type scores');
  await expect(page.getByRole('textbox', { name: 'Game 1, Side A' })).toBeFocused();
  await fillField(page, 'Game 1, Side A', '11');
  await fillField(page, 'Game 1, Side B', '10');
  await expect(scoreError).toBeVisible();
  await tapButton(page, 'Save');
  await expect(getText(page, 'Check what you entered.')).toBeVisible();
  await checkScreen(page, 'match-editor-error');
  expect((await member.get(matchesPath)).items).toEqual([]);

  await fillField(page, 'Game 1, Side A', '12');
  await expect(scoreError).toBeHidden();
  await tapButton(page, 'Save');
  await tapButton(page, /Won.*12–10/);
  await expect(getText(page, 'Recorded by Mei Kudo')).toBeVisible();
  await checkScreen(page, 'match-detail');
});

test('acceptance check 8: doubles between four other members ranks all four', async ({
  server,
  openPhone,
}) => {
  const now = Date.now();
  const { admin, join } = await createClubWithPractice(server, {
    start: new Date(now).toISOString(),
    end: new Date(now + HOUR_MS).toISOString(),
  });
  await join('Haru Sano');
  await join('Ren Abe');
  const page = await openPhone(admin);
  await tapButton(page, /\d:\d\d Practice/);
  await tapButton(page, 'Record match for this day');
  await selectRadio(page, 'Doubles');
  await tapButton(page, 'Side A, player 1: Aoi Mori');
  await checkScreen(page, 'player-picker');
  await tapButton(page.getByRole('dialog'), 'Kenji Ono');
  for (const name of ['Mei Kudo', 'Haru Sano', 'Ren Abe']) await tapButton(page, name);
  await tapLoserPoints(page, 7);
  await page.getByRole('textbox', { name: 'Game 2, Side A' }).click();
  await tapLoserPoints(page, 9, 11);
  await expect(getText(page, '2–1')).toBeVisible();
  await checkScreen(page, 'match-editor');
  await tapButton(page, 'Save');
  await expect(getButton(page, 'Record match for this day')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Matches');
  await tapButton(page, 'Rankings');

  await expect(getButton(page, /\d W · \d L/)).toHaveText([
    /^1.*Kenji Ono100%1 W · 0 L\+1 game/,
    /^1.*Mei Kudo100%1 W · 0 L/,
    /^3.*Haru Sano0%0 W · 1 L−1 game/,
    /^3.*Ren Abe0%0 W · 1 L/,
  ]);
  await checkScreen(page, 'rankings');
  await tapButton(page, 'Team analysis');
  await expect(getText(page, /^Kenji Ono &\s*Mei Kudo$/)).toBeVisible();
  await checkScreen(page, 'team-analysis');
});

test('a 3–0 win over a recent opponent takes at most 7 taps', async ({ server, openPhone }) => {
  const { member, treasurer, recordMatch } = await createMatchClub(server);
  await recordMatch([treasurer], [member], { date: '2020-01-07' });
  const page = await openPhone(member);
  await openTab(page, 'Matches');

  await tapButton(page, 'Record a match');
  await tapButton(page, 'Kenji Ono');
  await tapLoserPoints(page, 4, 10, 8);
  await tapButton(page, 'Save');

  await expect(getButton(page, /Won Mei Kudo 3 Kenji Ono 0 11–4 12–10 11–8/)).toBeVisible();
  await checkScreen(page, 'matches');
});

test('a solo player logs a practice and a match, and finds both in their record', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone(await server.signUp('Haru Sano'));
  await tapButton(page, 'Add an event');
  await fillField(page, 'Title', 'Serve drills');
  const pastDay = new Date(Date.now() - 48 * HOUR_MS).toISOString().slice(0, 10);
  await pickDateTime(page, 'Start date', pastDay);
  await expect(page.getByRole('switch', { name: 'Count as practice' })).toBeChecked();
  await tapButton(page, 'Save');

  await openTab(page, 'Matches');
  await tapButton(page, 'Record a match');
  await tapButton(page, 'Side B, player 1: Choose player');
  await tapButton(page, 'Add a guest');
  await fillField(page, 'Guest’s name', 'Jun Hara');
  await selectOption(page, 'Playing style', 'Shakehand cut');
  await tapButton(page, 'Done');
  await tapLoserPoints(page, 7, 9);
  await tapButton(page, 'Save');

  await openTab(page, /^Me$/);
  await expect(getText(page, '100%')).toBeVisible();
  await checkScreen(page, 'me-record');
  await tapButton(page, /^My record, Matches: 1, Win rate: 100%/);
  await expect(page.getByRole('img', { name: /· 2 h$/ })).toBeVisible();
  await expect(getText(page, 'Against Shakehand cut')).toBeVisible();
  await expect(getText(page, 'Jun Hara')).toBeVisible();
  await checkScreen(page, 'player-record');
});
