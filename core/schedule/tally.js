const getTallyKey = (answer) => answer ?? 'noReply';

/** Filters active `members` to those who have an `answer` or had joined by `endsAt`. */
export const buildRoster = (members, endsAt) =>
  members.filter(({ answer, joinedAt }) => answer || Date.parse(joinedAt) <= Date.parse(endsAt));

export const countAnswers = (roster) => {
  const tally = { yes: 0, no: 0, maybe: 0, noReply: 0 };
  for (const { answer } of roster) tally[getTallyKey(answer)] += 1;
  return tally;
};

/** Returns `{key, count}` in display order. "maybe" is omitted while its count is 0. */
export const listTallyParts = (tally) =>
  ['yes', 'no', 'maybe', 'noReply']
    .map((key) => ({ key, count: tally[key] }))
    .filter(({ key, count }) => key !== 'maybe' || count > 0);

const replaceAnswer = (tally, previousAnswer, answer) => {
  const previousKey = getTallyKey(previousAnswer);
  const result = { ...tally, [previousKey]: Math.max(tally[previousKey] - 1, 0) };
  result[answer] += 1;
  return result;
};

/** A note belongs to its answer: without a new `note`, it is kept only while that is unchanged. */
export const getAnswerNote = (stored, { answer, note }) =>
  note ?? (stored?.answer === answer ? stored.note : '');

/** Returns `event`, a list row or a detail, with an answer queued by `callerId` applied. */
export const applyPendingAnswer = (event, { userId, answer, note }, callerId) => {
  if (!event.tally) return event;
  const myAnswer = userId === callerId ? answer : event.myAnswer;
  if (event.roster?.some((member) => member.userId === userId)) {
    const caller = event.roster.find((member) => member.userId === callerId);
    const pending = { answer, answeredBy: callerId, answeredByName: caller?.displayName ?? null };
    const roster = event.roster.map((member) =>
      member.userId === userId
        ? { ...member, ...pending, note: getAnswerNote(member, { answer, note }) }
        : member,
    );
    return { ...event, myAnswer, roster, tally: countAnswers(roster) };
  }
  // Without a roster entry, only the caller's own previous answer is known.
  if (userId !== callerId) return event;
  return { ...event, myAnswer, tally: replaceAnswer(event.tally, event.myAnswer, answer) };
};
