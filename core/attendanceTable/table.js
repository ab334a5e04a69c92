import { buildRoster, countAnswers } from '../schedule/tally.js';

const buildRow = ({ userId, displayName }, cells) => {
  const yesCount = cells.filter((cell) => cell === 'yes').length;
  const eventCount = cells.filter(Boolean).length;
  const ratePercent = eventCount === 0 ? null : Math.round((100 * yesCount) / eventCount);
  return { userId, displayName, cells, yesCount, eventCount, ratePercent };
};

/**
 * Returns the `events` with their tallies, and one row per member. `member.answers` is parallel to
 * `events`. A cell is an answer, "noReply", or null if the member is not on the event's roster.
 */
export const buildAttendanceTable = ({ events, members }) => {
  const cellRows = members.map(() => events.map(() => null));
  const talliedEvents = events.map((event, eventIndex) => {
    const entries = members.map(({ joinedAt, answers }, memberIndex) => ({
      memberIndex,
      joinedAt,
      answer: answers[eventIndex],
    }));
    const roster = buildRoster(entries, event.endsAt);
    for (const { memberIndex, answer } of roster) {
      cellRows[memberIndex][eventIndex] = answer ?? 'noReply';
    }
    return { ...event, tally: countAnswers(roster) };
  });
  return {
    events: talliedEvents,
    rows: members.map((member, memberIndex) => buildRow(member, cellRows[memberIndex])),
  };
};

/** Returns `attendance` with each of `newAnswers`, `{eventId, userId, answer}`, applied. */
export const applyAnswers = (attendance, newAnswers) => ({
  ...attendance,
  members: attendance.members.map((member) => {
    const memberAnswers = newAnswers.filter(({ userId }) => userId === member.userId);
    if (memberAnswers.length === 0) return member;
    const answers = attendance.events.map(
      ({ id }, index) =>
        memberAnswers.find(({ eventId }) => eventId === id)?.answer ?? member.answers[index],
    );
    return { ...member, answers };
  }),
});
