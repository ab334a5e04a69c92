import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

const STACK_FRAME_PATTERN = /^\s+at .+(:\d+:\d+\)?|\(native\))$/;

const isFirebaseConfigured = () => getApps().length > 0;

/** Keeps only the type and the stack frames, because a message can quote a user's text. */
const redactError = (error) => {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const frames = String(error.stack)
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
};

/** Records a non-fatal error. `recordError` returns at once and discards its own failures. */
export const reportError = (error) => {
  if (isFirebaseConfigured()) recordError(getCrashlytics(), redactError(error));
};

/** Reports uncaught errors and unhandled rejections. Debug builds keep LogBox's handlers. */
export const startCrashReporting = () => {
  if (__DEV__ || !isFirebaseConfigured()) return;

  // The first call installs Crashlytics' global handler, which uploads `error.message`.
  getCrashlytics();
  const crashlyticsHandler = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) =>
    crashlyticsHandler(redactError(error), isFatal),
  );

  // Crashlytics tracks only the `promise` polyfill, which Hermes does not use.
  global.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, reason) => reportError(reason),
  });
};
