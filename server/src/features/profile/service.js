import { validateInput } from '@takkyu/core/common/validation.js';
import { requireFound } from '@takkyu/core/common/errors.js';
import { expandEquipment } from '@takkyu/core/profile/equipment.js';
import { equipmentSchema } from '@takkyu/core/profile/schemas.js';
import { findOwnUser } from '../auth/queries.js';
import { lockAccountHolder } from './access.js';
import { toAvatar } from './avatar.js';
import * as queries from './queries.js';

export const getMe = ({ db }, userId) => findOwnUser(db, userId);

const publishProfile = async ({ db, live }, userId) => {
  live.notifyUser(userId, 'profile', userId);
  for (const teamId of await queries.listTeamIds(db, userId)) {
    live.notifyTeam(teamId, 'profile', userId);
  }
  return findOwnUser(db, userId);
};

const runProfileWrite = (db, userId, write) =>
  db.runTransaction(async (tx) => {
    await lockAccountHolder(tx, userId);
    await write(tx);
  });

export const updateProfile = async (context, userId, { pushEnabled, ...changes }) => {
  await runProfileWrite(context.db, userId, async (tx) => {
    const profile = { ...(await findOwnUser(tx, userId)), ...expandEquipment(changes) };
    // Racket and rubber share one limit, and a change may bring only one of them.
    validateInput(equipmentSchema, profile);
    await queries.updateProfile(tx, profile);
    if (pushEnabled !== undefined) await queries.updatePushEnabled(tx, userId, pushEnabled);
  });
  if (pushEnabled !== undefined) context.live.notifyUser(userId, 'notificationSettings', userId);
  return publishProfile(context, userId);
};

export const setPhoto = async (context, userId, upload) => {
  const jpeg = await toAvatar(upload);
  await runProfileWrite(context.db, userId, (tx) => queries.replacePhoto(tx, userId, jpeg));
  return publishProfile(context, userId);
};

export const removePhoto = async (context, userId) => {
  await runProfileWrite(context.db, userId, (tx) => queries.deletePhoto(tx, userId));
  return publishProfile(context, userId);
};

export const getPhoto = async ({ db }, photoId) =>
  requireFound(await queries.findPhoto(db, photoId)).jpeg;
