import nativeModule from '@sayem314/react-native-keep-awake/NativeKCKeepAwake';
import { keepScreenAwake } from './keepAwake';

jest.mock('@sayem314/react-native-keep-awake/NativeKCKeepAwake', () => ({
  activate: jest.fn(),
  deactivate: jest.fn(),
}));

test('keeps the screen awake until the returned function is called', () => {
  const allowSleep = keepScreenAwake();
  expect(nativeModule.activate).toHaveBeenCalledTimes(1);
  expect(nativeModule.deactivate).not.toHaveBeenCalled();

  allowSleep();
  expect(nativeModule.deactivate).toHaveBeenCalledTimes(1);
});
