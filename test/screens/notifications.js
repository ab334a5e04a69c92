import { DAY_MS, HOUR_MS } from '@takkyu/core/common/dates.js';
import { act } from '@testing-library/react-native';

const SYNC_STEP_MS = 500;

/** Runs the change batch, then the refetches and effects that follow from it. */
export const waitForSync = async () => {
  await act(() => jest.advanceTimersByTimeAsync(SYNC_STEP_MS));
  await act(() => jest.advanceTimersByTimeAsync(SYNC_STEP_MS));
};

/** Returns the argument of each call to `method` of the fake PushGateway. */
export const listGatewayCalls = (phone, method) =>
  phone.device.pushGateway.calls
    .filter((call) => call.method === method)
    .map(({ argument }) => argument);

/** Creates a team event with attendance on, two days from now. */
export const createPractice = ({ admin, team }, overrides) =>
  admin.post('/events', {
    calendarId: team.calendarId,
    title: 'Practice',
    start: new Date(Date.now() + 2 * DAY_MS).toISOString(),
    end: new Date(Date.now() + 2 * DAY_MS + HOUR_MS).toISOString(),
    attendanceEnabled: true,
    ...overrides,
  });
