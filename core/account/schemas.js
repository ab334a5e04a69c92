import { password } from '../auth/schemas.js';
import { record } from '../common/fields.js';

export const accountDeletionSchema = record({ password: password() });
