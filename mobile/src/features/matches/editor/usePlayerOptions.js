import {
  getPlayerKey,
  isGuest,
  listPlayers,
  removeDuplicatePlayers,
} from '@takkyu/core/matches/players.js';
import { useOutboxItems } from '../../../services/context';
import { useMe } from '../../profile/queries';
import { useEvent } from '../../schedule/queries';
import { useMembers } from '../../teams/queries';
import { useRecentPlayers } from '../queries';
import { listQueuedResults } from '../queuedMatches';
import { listAttendees } from './attendees';

export const useOwnPlayer = () => {
  const { id: userId, displayName, photoUrl, playStyle } = useMe().data;
  return { userId, displayName, photoUrl, playStyle };
};

/** The players to offer, each with `isAttending`: attendees of `eventId` first, then by recency. */
export const usePlayerOptions = (teamId, eventId) => {
  const ownPlayer = useOwnPlayer();
  const members = useMembers(teamId).data ?? [ownPlayer];
  const recentPlayers = useRecentPlayers(teamId).data ?? [];
  const attendees = listAttendees(useEvent(eventId).data);
  const queuedPlayers = listQueuedResults(useOutboxItems('match'))
    .filter((match) => match.teamId === teamId)
    .flatMap(listPlayers)
    .reverse();
  const memberIds = new Set(members.map(({ userId }) => userId));
  const attendeeKeys = new Set(attendees.map(getPlayerKey));

  return removeDuplicatePlayers([...queuedPlayers, ...recentPlayers, ...members, ...attendees])
    .filter((player) => isGuest(player) || memberIds.has(player.userId))
    .map((player) => ({ ...player, isAttending: attendeeKeys.has(getPlayerKey(player)) }))
    .sort((left, right) => right.isAttending - left.isAttending);
};
