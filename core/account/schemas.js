import { password } from '../auth/schemas.js';
import { id, record, required } from '../common/fields.js';

export const accountDeletionSchema = record({ password: password() });

export const memberLinkSchema = record({ accountUserId: required(id()) });
