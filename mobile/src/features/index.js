import { account } from './account';
import { auth } from './auth';
import { fees } from './fees';
import { matches } from './matches';
import { messages } from './messages';
import { notifications } from './notifications';
import { profile } from './profile';
import { schedule } from './schedule';
import { teams } from './teams';

/**
 * Every property of a feature is optional:
 * - `screens`, `signedOutScreens`: components by route name.
 * - `links`: link path patterns by route name.
 * - `slices`: Redux slices, persisted on the device.
 * - `createSenders`, `startService`: see `openAccount`.
 */
export const features = [
  auth,
  profile,
  notifications,
  teams,
  messages,
  fees,
  schedule,
  matches,
  account,
];

/** A tab is `{name, component, labelKey, icon, useBadgeCount?}`. */
export const tabs = [schedule, fees, messages, matches, account].flatMap(
  (feature) => feature.tab ?? [],
);
