import { defineErrors } from '../common/ApiError.js';

export const MAX_EVENTS_PER_MONTH = 200;

export const scheduleErrors = defineErrors({
  monthFull: [
    409,
    `A calendar has at most ${MAX_EVENTS_PER_MONTH} events per month.`,
    { max: MAX_EVENTS_PER_MONTH },
  ],
  answersClosed: [409, "The event's answersCloseAt has passed."],
  attendanceDisabled: [409, "The event's attendanceEnabled is false."],
});
