import { TEAM_COLOR } from '../common/colors.js';
import {
  arrayOf,
  oneOf,
  color,
  nonEmpty,
  id,
  record,
  required,
  defineRule,
  text,
  normalizedText,
} from '../common/fields.js';
import { foldName, trimText } from '../common/text.js';
import { REGIONS } from '../profile/regions.js';
import { displayName } from '../profile/schemas.js';
import { MAX_MEMBERS } from './errors.js';
import { INVITE_CODE_LENGTH, inviteCodesIn } from './invites.js';
import { ROLES } from './roles.js';

const name = () => text(40);
const region = () => oneOf(REGIONS).nullable();

export const newTeamSchema = record({
  id: id(),
  name: required(name()),
  color: color().default(TEAM_COLOR),
  region: region().default(null),
});

export const teamChangesSchema = record({
  name: nonEmpty(name()),
  color: color(),
  region: region(),
});

export const teamDeletionSchema = record({ name: required(normalizedText(trimText)) });

/** Typing the name shows intent, so width, case and spaces do not matter. */
export const isSameTeamName = (typed, actual) => foldName(typed) === foldName(actual);

export const roleChangeSchema = record({ role: required(oneOf(ROLES)) });

export const newMembersSchema = record({
  id: id(),
  names: required(arrayOf(required(displayName()), 0, MAX_MEMBERS)).test(
    defineRule('noNames', ({ length }) => length > 0),
  ),
});

export const memberNameSchema = record({ displayName: required(displayName()) });

const onlyCodeIn = (typed) => {
  const codes = inviteCodesIn(typed);
  return codes.length === 1 ? codes[0] : trimText(typed);
};

export const joinSchema = record({
  code: required(normalizedText(onlyCodeIn))
    .test(
      defineRule('notAnInviteCode', (typed) => inviteCodesIn(typed).length > 0, {
        length: INVITE_CODE_LENGTH,
      }),
    )
    .test(defineRule('severalInviteCodes', (typed) => inviteCodesIn(typed).length < 2)),
});
