import { isAdmin } from '../teams/roles.js';

/** Returns the treasurers among `members`, or the admins if there is no treasurer. */
export const listFeeContacts = (members) => {
  const treasurers = members.filter(({ role }) => role === 'treasurer');
  return treasurers.length > 0 ? treasurers : members.filter(({ role }) => isAdmin(role));
};
