import { needsAnswer } from '@takkyu/core/schedule/attendance.js';
import { useState } from 'react';
import { useAccount } from '../../services/context';
import { useClock } from '../../utils/useClock';
import { useQueuedAnswers } from './answers';

/**
 * Filters `events` to those that the user has yet to answer. An event stays listed until the filter
 * is turned off, so that an answer does not move the next card under the user's finger.
 */
export const useUnansweredFilter = (events) => {
  const { userId } = useAccount();
  const queuedEventIds = useQueuedAnswers()
    .filter((answer) => answer.userId === userId)
    .map(({ eventId }) => eventId);
  // Null while the filter is off.
  const [listedIds, setListedIds] = useState(null);
  // A string, because useClock compares its results by identity.
  const unansweredJson = useClock((now) =>
    JSON.stringify(events.filter((event) => needsAnswer(event, now)).map(({ id }) => id)),
  );
  const unansweredIds = JSON.parse(unansweredJson).filter((id) => !queuedEventIds.includes(id));
  if (listedIds && unansweredIds.some((id) => !listedIds.has(id))) {
    setListedIds(new Set([...listedIds, ...unansweredIds]));
  }
  return {
    isActive: listedIds !== null,
    unansweredCount: unansweredIds.length,
    events: listedIds ? events.filter(({ id }) => listedIds.has(id)) : events,
    toggleFilter: () => setListedIds(listedIds ? null : new Set(unansweredIds)),
  };
};
