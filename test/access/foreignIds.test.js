import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { GYM_FEE, PRACTICE } from '../support/practices.js';
import { startAccessFixture } from './support/fixture.js';
import { listFields, replaceField } from './support/requestFields.js';
import { OK } from './support/routeTable.js';

const { club, otherClub, routeTable, snapshot, getAllowedCaller, sendRequest, stop } =
  await startAccessFixture();
afterEach(snapshot.restore);
after(stop);

const foreignIdsByOwnId = new Map(
  Object.entries(club.ids).map(([kind, id]) => [id, otherClub.ids[kind]]),
);
const foreignIds = Object.values(otherClub.ids);
const foreignText = new RegExp(otherClub.team.name);

const assertOtherClubUnchanged = async () => {
  const changedRows = await snapshot.listChangedRows();
  assert.deepEqual(
    changedRows.filter((row) => foreignIds.some((id) => row.includes(id))),
    [],
  );
};

for (const row of routeTable.filter(({ expected }) => expected.anonymous !== OK)) {
  const idFields = listFields(row.request).filter(({ value }) => foreignIdsByOwnId.has(value));
  const sendWithField = (keys, value) =>
    sendRequest(getAllowedCaller(row), replaceField(row.request, keys, value));

  if (idFields.length > 0) {
    test(`${row.name} treats another team's id as an unknown one`, async () => {
      for (const { keys, value } of idFields) {
        const foreignResponse = await sendWithField(keys, foreignIdsByOwnId.get(value));
        const unknownResponse = await sendWithField(keys, randomUUID());
        assert.ok(foreignResponse.status < 500, keys.join('.'));
        assert.equal(foreignResponse.status, unknownResponse.status, keys.join('.'));
        assert.doesNotMatch(foreignResponse.text, foreignText);
      }
      await assertOtherClubUnchanged();
    });
  }

  if (row.request.body?.id) {
    test(`${row.name} with the id of another team's record neither reads nor changes it`, async () => {
      for (const [kind, foreignId] of Object.entries(otherClub.ids)) {
        const { status, text } = await sendWithField(['body', 'id'], foreignId);
        assert.ok(status < 500, kind);
        assert.doesNotMatch(text, foreignText);
      }
      await assertOtherClubUnchanged();
    });
  }
}

test("an expense cannot be attached to another team's event", async () => {
  const event = await otherClub.admin.post('/events', {
    ...PRACTICE,
    calendarId: otherClub.ids.teamCalendar,
  });
  const input = { ...GYM_FEE, teamId: club.ids.team, eventId: event.id };
  await assert.rejects(club.admin.post('/expenses', input), { status: 404 });
});
