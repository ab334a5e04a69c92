import { signUpSchema } from '@takkyu/core/auth/schemas.js';
import { getMonthStart } from '@takkyu/core/common/dates.js';
import { validateInput } from '@takkyu/core/common/validation.js';
import { profileSchema } from '@takkyu/core/profile/schemas.js';
import { signUp } from '../../../server/src/features/auth/service.js';
import { updateProfile } from '../../../server/src/features/profile/service.js';
import { getEmail, PASSWORD, PROFILES } from '../people.js';

const SIGN_UP_MONTH_OFFSET = -15;

export const planProfiles = ({ context, timeline, userIds }) => {
  const signUpDay = getMonthStart(timeline.today, SIGN_UP_MONTH_OFFSET);
  for (const [login, profile] of Object.entries(PROFILES)) {
    timeline.addAction(signUpDay, '10:00', async () => {
      const account = validateInput(signUpSchema, { email: getEmail(login), password: PASSWORD });
      const { user } = await signUp(context, '127.0.0.1', account);
      await updateProfile(context, user.id, validateInput(profileSchema, profile));
      userIds[login] = user.id;
    });
  }
};
