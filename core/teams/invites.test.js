import assert from 'node:assert/strict';
import { test } from 'node:test';
import { validateInput } from '../common/validation.js';
import { newInvite } from './invites.js';
import { joinSchema } from './schemas.js';

const parseCode = (code) => validateInput(joinSchema, { code }).code;

for (const [description, typed] of [
  ['lower case', 'abcd-2345'],
  ['full-width characters', 'ＡＢＣＤ ２３４５'],
  ['a long vowel mark as the hyphen', 'ａｂｃｄー２３４５'],
  ['a link', 'takkyubiyori://join/ABCD2345'],
  ['a sentence without spaces', '招待コードはABCD-2345です。'],
  ['a sentence with a long vowel mark as the hyphen', '招待コードはＡＢＣＤー２３４５です'],
  ['a sentence with an en dash', 'Invite code: ABCD–2345'],
  ['a sentence with a zero-width space', 'Invite code: ABCD-\u200B2345'],
  ['a sentence in lower case', 'コードは abcd2345 です'],
  ['a team name that resembles a code', 'Join TEAM-STAR: takkyubiyori://join/ABCD2345'],
]) {
  test(`a code is parsed from ${description}`, () => assert.equal(parseCode(typed), 'ABCD2345'));
}

test('text with two different codes is rejected as ambiguous', () => {
  const fields = { code: { code: 'severalInviteCodes' } };
  assert.throws(() => parseCode('ABCD-2345 or WXYZ-6789'), { fields });
});

for (const typed of ['ABCD-234', 'See you on Thursday']) {
  test(`"${typed}" contains no code`, () => {
    const fields = { code: { code: 'notAnInviteCode', length: 8 } };
    assert.throws(() => parseCode(typed), { fields });
  });
}

test('codes contain no look-alike characters', () => {
  let callCount = 0;
  const getNextIndex = (alphabetLength) => callCount++ % alphabetLength;
  const codes = Array.from({ length: 5 }, () => newInvite(getNextIndex, new Date(0)).inviteCode);
  assert.doesNotMatch(codes.join(''), /[0O1IL]/);
});
