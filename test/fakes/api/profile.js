import { randomUUID } from 'node:crypto';
import { validateInput } from '@takkyu/core/common/validation.js';
import { profileErrors } from '@takkyu/core/profile/errors.js';
import { equipmentSchema, profileSchema } from '@takkyu/core/profile/schemas.js';
import { listTeams } from './memberships.js';

const saveProfile = ({ store, live }, userId, changes) => {
  const user = Object.assign(store.users.get(userId), changes);
  live.notifyUser(userId, 'profile', userId);
  for (const team of listTeams(store, userId)) live.notifyTeam(team.id, 'profile', userId);
  return user;
};

const getMe = ({ store }, { userId }) => store.users.get(userId);

const updateProfile = (context, { userId, body }) => {
  validateInput(equipmentSchema, { ...context.store.users.get(userId), ...body });
  return saveProfile(context, userId, body);
};

// The file is not decoded or stored, so any multipart upload is accepted.
const setPhoto = (context, { userId, body }) => {
  if (!(body instanceof FormData)) throw profileErrors.notAPhoto();
  return saveProfile(context, userId, { photoUrl: `/photos/${randomUUID()}` });
};

const removePhoto = (context, { userId }) => saveProfile(context, userId, { photoUrl: null });

export const profileRoutes = {
  'GET /me': { handle: getMe },
  'PATCH /me': { handle: updateProfile, bodySchema: profileSchema },
  'PUT /me/photo': { handle: setPhoto },
  'DELETE /me/photo': { handle: removePhoto },
};
