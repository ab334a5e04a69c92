import ical, { ICalEventStatus } from 'ical-generator';

const REFRESH_INTERVAL_SECONDS = 3600;
// SEQUENCE is a 32-bit integer that must grow with each edit. Unix seconds overflow it in 2038.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0);
// RFC 5545 allows no control character in text except a tab and an escaped line break.
const CONTROL_CHARACTERS = /(?![\t\r\n])\p{Cc}/gu;

const WORDING = {
  en: { name: 'Takkyu Biyori', cancelledPrefix: 'Cancelled: ' },
  ja: { name: '卓球日和', cancelledPrefix: '【中止】' },
};

const replaceControlCharacters = (text) => text.replace(CONTROL_CHARACTERS, ' ');

const toCalendarEvent = (event, { cancelledPrefix }) => {
  const { id, allDay, start, end, title, place, note, teamName, cancelledAt, updatedAt } = event;
  const description = [teamName, cancelledAt && event.cancelReason, note]
    .filter(Boolean)
    .join('\n');
  return {
    id,
    allDay,
    start,
    end,
    summary: replaceControlCharacters(cancelledAt ? cancelledPrefix + title : title),
    location: replaceControlCharacters(place) || null,
    description: replaceControlCharacters(description) || null,
    status: cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    stamp: updatedAt,
    sequence: Math.floor((Date.parse(updatedAt) - SEQUENCE_EPOCH_MS) / 1000),
  };
};

/** Sets no time zone: with one, ical-generator formats dates in the host's zone. */
export const serializeFeed = (events, language) =>
  ical({
    name: WORDING[language].name,
    prodId: { company: 'Takkyu Biyori', product: 'Calendar feed' },
    ttl: REFRESH_INTERVAL_SECONDS,
    events: events.map((event) => toCalendarEvent(event, WORDING[language])),
  }).toString();
