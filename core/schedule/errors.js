import { defineErrors } from '../common/ApiError.js';

export const MAX_EVENTS_PER_MONTH = 200;
export const MAX_VISITORS = 50;
export const MAX_REPLY_REQUESTS_PER_DAY = 2;

export const scheduleErrors = defineErrors({
  monthFull: [
    409,
    `A calendar has at most ${MAX_EVENTS_PER_MONTH} events per month.`,
    { max: MAX_EVENTS_PER_MONTH },
  ],
  answersClosed: [409, "The event's answersCloseAt has passed."],
  attendanceDisabled: [409, "The event's attendanceEnabled is false."],
  eventCancelled: [409, 'The event is cancelled.'],
  tooManyVisitors: [409, `An event has at most ${MAX_VISITORS} visitors.`, { max: MAX_VISITORS }],
  tooManyReplyRequests: [
    409,
    `An event has at most ${MAX_REPLY_REQUESTS_PER_DAY} reply requests per day.`,
    { max: MAX_REPLY_REQUESTS_PER_DAY },
  ],
});
