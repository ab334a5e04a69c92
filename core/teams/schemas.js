import { TEAM_COLOR } from '../common/colors.js';
import {
  choice,
  color,
  filled,
  id,
  record,
  required,
  rule,
  text,
  tidied,
} from '../common/fields.js';
import { foldWidth, trimmed, withoutSpaces } from '../common/text.js';
import { REGIONS } from '../profile/regions.js';
import { INVITE_CODE_LENGTH, inviteCodesIn } from './invites.js';
import { ROLES } from './roles.js';

const name = () => text(40);
const region = () => choice(REGIONS).nullable();

export const newTeamSchema = record({
  id: id(),
  name: required(name()),
  color: color().default(TEAM_COLOR),
  region: region().default(null),
});

export const teamChangesSchema = record({ name: filled(name()), color: color(), region: region() });

export const teamDeletionSchema = record({ name: required(tidied(trimmed)) });

const looseSpelling = (teamName) => withoutSpaces(foldWidth(teamName)).toLowerCase();

/** Typing the name shows intent, so width, case and spaces do not matter. */
export const isSameTeamName = (typed, actual) => looseSpelling(typed) === looseSpelling(actual);

export const roleChangeSchema = record({ role: required(choice(ROLES)) });

const onlyCodeIn = (typed) => {
  const codes = inviteCodesIn(typed);
  return codes.length === 1 ? codes[0] : trimmed(typed);
};

export const joinSchema = record({
  code: required(tidied(onlyCodeIn))
    .test(
      rule('notAnInviteCode', (typed) => inviteCodesIn(typed).length > 0, {
        length: INVITE_CODE_LENGTH,
      }),
    )
    .test(rule('severalInviteCodes', (typed) => inviteCodesIn(typed).length < 2)),
});
