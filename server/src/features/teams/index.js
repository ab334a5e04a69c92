import { rooms } from '../../platform/live.js';
import { listTeamIds } from '../profile/queries.js';
import { routes } from './routes.js';

export const teams = {
  routes,
  listRooms: async ({ db }, userId) => (await listTeamIds(db, userId)).map(rooms.team),
};
