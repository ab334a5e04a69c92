import { toZonedDay } from '../../platform/timeZone.js';

export const getToday = ({ clock, settings }) => toZonedDay(clock.now(), settings.TIME_ZONE);
