import { TEAM_COLOR } from '../common/colors.js';
import {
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
import { normalizeWidth, trimText, removeWhitespace } from '../common/text.js';
import { REGIONS } from '../profile/regions.js';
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

const looseSpelling = (teamName) => removeWhitespace(normalizeWidth(teamName)).toLowerCase();

/** Typing the name shows intent, so width, case and spaces do not matter. */
export const isSameTeamName = (typed, actual) => looseSpelling(typed) === looseSpelling(actual);

export const roleChangeSchema = record({ role: required(oneOf(ROLES)) });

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
