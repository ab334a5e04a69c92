import { configure } from '@testing-library/react-native';

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// With fake timers, findBy and waitFor advance the clock inside act() and never sleep.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });

let consoleError;

beforeEach(() => {
  consoleError = jest.spyOn(console, 'error');
});

afterEach(() => {
  const messages = consoleError.mock.calls.map(([message]) => message);
  consoleError.mockRestore();
  expect(messages).toEqual([]);
});
