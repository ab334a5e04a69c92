import { randomUUID } from 'node:crypto';
import { validateInput } from '@takkyu/core/common/validation.js';
import { expandEquipment } from '@takkyu/core/profile/equipment.js';
import { profileErrors } from '@takkyu/core/profile/errors.js';
import { equipmentSchema, profileRequestSchema } from '@takkyu/core/profile/schemas.js';
import { listTeams } from './memberships.js';

const saveProfile = ({ store, live }, userId, changes) => {
  const user = Object.assign(store.users.get(userId), changes);
  live.notifyUser(userId, 'profile', userId);
  for (const team of listTeams(store, userId)) live.notifyTeam(team.id, 'profile', userId);
  return user;
};

const getMe = ({ store }, { userId }) => store.users.get(userId);

const updateProfile = (context, { userId, body }) => {
  const profile = { ...context.store.users.get(userId), ...expandEquipment(body) };
  validateInput(equipmentSchema, profile);
  const equipment = [profile.racket, profile.rubber].filter(Boolean).join(' / ');
  return saveProfile(context, userId, { ...profile, equipment });
};

// The file is not decoded or stored, so any multipart upload is accepted.
const setPhoto = (context, { userId, body }) => {
  if (!(body instanceof FormData)) throw profileErrors.notAPhoto();
  return saveProfile(context, userId, { photoUrl: `/photos/${randomUUID()}` });
};

const removePhoto = (context, { userId }) => saveProfile(context, userId, { photoUrl: null });

export const profileRoutes = {
  'GET /me': { handle: getMe },
  'PATCH /me': { handle: updateProfile, bodySchema: profileRequestSchema },
  'PUT /me/photo': { handle: setPhoto },
  'DELETE /me/photo': { handle: removePhoto },
};
