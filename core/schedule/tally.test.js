import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyPendingAnswer, listTallyParts } from './tally.js';

const TALLY = { yes: 1, no: 0, maybe: 0, noReply: 1 };
const ROSTER = [
  { userId: 'aoi', displayName: 'Aoi', answer: 'yes' },
  { userId: 'mei', displayName: 'Mei', answer: null },
];

const listKeys = (tally) => listTallyParts(tally).map(({ key }) => key);

test('the tally omits "maybe" while it is 0', () => {
  assert.deepEqual(listKeys(TALLY), ['yes', 'no', 'noReply']);
});

test('the tally puts "maybe" before "no reply"', () => {
  assert.deepEqual(listKeys({ ...TALLY, maybe: 2 }), ['yes', 'no', 'maybe', 'noReply']);
});

for (const [myAnswer, answer, tally] of [
  [null, 'yes', { yes: 2, no: 0, maybe: 0, noReply: 0 }],
  ['yes', 'no', { yes: 0, no: 1, maybe: 0, noReply: 1 }],
  ['yes', 'yes', TALLY],
]) {
  test(`a pending "${answer}" replaces a stored ${myAnswer} in the tally`, () => {
    const event = applyPendingAnswer({ tally: TALLY, myAnswer }, { userId: 'mei', answer }, 'mei');
    assert.deepEqual(event, { tally, myAnswer: answer });
  });
}

test('a pending answer for another member updates their roster entry, not myAnswer', () => {
  const stored = { tally: TALLY, myAnswer: 'yes', roster: ROSTER };
  assert.deepEqual(applyPendingAnswer(stored, { userId: 'mei', answer: 'no' }, 'aoi'), {
    myAnswer: 'yes',
    tally: { yes: 1, no: 1, maybe: 0, noReply: 0 },
    roster: [
      ROSTER[0],
      { ...ROSTER[1], answer: 'no', note: '', answeredBy: 'aoi', answeredByName: 'Aoi' },
    ],
  });
});

test('a pending answer is ignored while attendance is off', () => {
  const stored = { tally: null, myAnswer: null };
  assert.equal(applyPendingAnswer(stored, { userId: 'mei', answer: 'yes' }, 'mei'), stored);
});
