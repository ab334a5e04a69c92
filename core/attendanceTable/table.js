import { buildRoster, countAnswers } from '../schedule/tally.js';

const hasEnded = ({ endsAt }, now) => Date.parse(endsAt) <= Number(now);

/** Returns the latest end of `events` up to `now` in epoch milliseconds, or 0 if none has ended. */
export const getLastEndMs = (events, now) =>
  Math.max(
    0,
    ...events.filter((event) => hasEnded(event, now)).map(({ endsAt }) => Date.parse(endsAt)),
  );

const calculateRate = (cells) => {
  const yesCount = cells.filter((cell) => cell === 'yes').length;
  const eventCount = cells.filter(Boolean).length;
  const ratePercent = eventCount === 0 ? null : Math.round((100 * yesCount) / eventCount);
  return { yesCount, eventCount, ratePercent };
};

/**
 * Returns the `events` with their tallies, and one row per member. `member.answers` is parallel to
 * `events`. A cell is an answer, "noReply", or null if the member is not on the event's roster.
 * A row's rate counts only the events that have ended by `now`.
 */
export const buildAttendanceTable = ({ events, members }, now) => {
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
  const endedFlags = events.map((event) => hasEnded(event, now));
  const rows = members.map(({ userId, displayName }, memberIndex) => {
    const cells = cellRows[memberIndex];
    const endedCells = cells.filter((_cell, eventIndex) => endedFlags[eventIndex]);
    return { userId, displayName, cells, ...calculateRate(endedCells) };
  });
  return { events: talliedEvents, rows };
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
