import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { reportError, startCrashReporting } from './crashReporting';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));

const MESSAGE = 'Invalid aoi@example.com\n  at Urawa gym 19:00:00';
const FRAME = '    at saveEvent (address at index.android.bundle:1:4821)';
const ERROR = Object.assign(new TypeError(MESSAGE), { stack: `TypeError: ${MESSAGE}\n${FRAME}` });
const EXPECTED_REPORT = { message: 'TypeError', stack: `TypeError\n${FRAME}` };

const crashlyticsHandler = jest.fn();
const toReport = ({ message, stack }) => ({ message, stack });

beforeEach(() => {
  jest.clearAllMocks();
  getApps.mockReturnValue([{ name: '[DEFAULT]' }]);
  global.__DEV__ = false;
  global.ErrorUtils = { getGlobalHandler: () => crashlyticsHandler, setGlobalHandler: jest.fn() };
  global.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
});

test('reports the type and the stack frames without the message', () => {
  reportError(ERROR);

  expect(toReport(recordError.mock.lastCall[1])).toEqual(EXPECTED_REPORT);
});

test('reports only the type of a thrown string', () => {
  reportError(MESSAGE);

  expect(recordError.mock.lastCall[1].message).toBe('Thrown value of type string');
});

test("redacts an uncaught error before Crashlytics' handler receives it", () => {
  startCrashReporting();
  const [handleError] = global.ErrorUtils.setGlobalHandler.mock.lastCall;
  handleError(ERROR, true);

  expect(crashlyticsHandler).toHaveBeenCalledWith(expect.objectContaining(EXPECTED_REPORT), true);
});

test('reports an unhandled rejection', () => {
  startCrashReporting();
  const [{ onUnhandled }] = global.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(0, ERROR);

  expect(toReport(recordError.mock.lastCall[1])).toEqual(EXPECTED_REPORT);
});

test('does not initialize Crashlytics when Firebase is not configured', () => {
  getApps.mockReturnValue([]);
  startCrashReporting();
  reportError(ERROR);

  expect(getCrashlytics).not.toHaveBeenCalled();
});
