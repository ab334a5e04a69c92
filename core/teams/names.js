import { foldName } from '../common/text.js';

/** Returns `{name, status}` for each name, where `status` is "new", "duplicate" or "inTeam". */
export const classifyNames = (names, members) => {
  const memberKeys = new Set(members.map(({ displayName }) => foldName(displayName)));
  const previousKeys = new Set();
  return names.map((name) => {
    const key = foldName(name);
    if (memberKeys.has(key)) return { name, status: 'inTeam' };
    if (previousKeys.has(key)) return { name, status: 'duplicate' };
    previousKeys.add(key);
    return { name, status: 'new' };
  });
};

export const listNewNames = (names, members) =>
  classifyNames(names, members)
    .filter(({ status }) => status === 'new')
    .map(({ name }) => name);

/** Returns `{member, account}` for each account holder named like a member without an account. */
export const listNameMatches = (members) => {
  const membersByName = new Map(
    members
      .filter(({ hasAccount }) => !hasAccount)
      .map((member) => [foldName(member.displayName), member]),
  );
  return members
    .filter(({ hasAccount }) => hasAccount)
    .map((account) => ({ member: membersByName.get(foldName(account.displayName)), account }))
    .filter(({ member }) => member);
};
