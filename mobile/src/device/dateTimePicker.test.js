import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getDateTimePicker } from './dateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const INITIAL_DATE = new Date('2027-03-06T10:00:00Z');
const SELECTED_DATE = new Date('2027-03-13T10:00:00Z');
const CHANGE_EVENT = { nativeEvent: { timestamp: SELECTED_DATE.getTime(), utcOffset: 540 } };

const renderPicker = (overrides) => {
  const { Picker } = getDateTimePicker();
  const props = {
    mode: 'date',
    value: INITIAL_DATE,
    language: 'ja',
    onChange: jest.fn(),
    onDismiss: jest.fn(),
    ...overrides,
  };
  const { rerender, unmount } = render(<Picker {...props} />);
  const updateProps = (changes) => rerender(<Picker {...props} {...changes} />);
  return { onChange: props.onChange, onDismiss: props.onDismiss, updateProps, unmount };
};

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.restoreAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'android'));

  test('is presented as a dialog', () => {
    expect(getDateTimePicker().presentation).toBe('dialog');
  });

  test('opens a 24-hour dialog on mount', () => {
    renderPicker({ mode: 'time' });

    expect(getDialogOptions()).toMatchObject({ mode: 'time', value: INITIAL_DATE, is24Hour: true });
  });

  test('does not reopen the dialog when the parent renders again', () => {
    const { updateProps } = renderPicker();
    updateProps({ value: new Date(INITIAL_DATE), onChange: jest.fn(), onDismiss: jest.fn() });

    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });

  test('passes the confirmed date to the latest onChange', () => {
    const onChange = jest.fn();
    renderPicker().updateProps({ onChange });
    getDialogOptions().onValueChange(CHANGE_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test('calls onDismiss when the user cancels', () => {
    const { onDismiss } = renderPicker();
    getDialogOptions().onDismiss();

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('calls onDismiss when the dialog fails to open', () => {
    const { onDismiss } = renderPicker();
    getDialogOptions().onError(new Error('E_NO_ACTIVITY'));

    expect(onDismiss).toHaveBeenCalledTimes(1);
  });

  test('closes the dialog on unmount without calling onDismiss', () => {
    const { onDismiss, unmount } = renderPicker();
    unmount();
    getDialogOptions().onDismiss();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
    expect(onDismiss).not.toHaveBeenCalled();
  });
});

describe('on iOS', () => {
  const getPickerProps = () => DateTimePicker.mock.lastCall[0];

  beforeEach(() => jest.replaceProperty(Platform, 'OS', 'ios'));

  test('is presented inline', () => {
    expect(getDateTimePicker().presentation).toBe('inline');
  });

  test('passes the selected date to onChange', () => {
    const { onChange } = renderPicker();
    getPickerProps().onValueChange(CHANGE_EVENT, SELECTED_DATE);

    expect(onChange).toHaveBeenCalledWith(SELECTED_DATE);
  });

  test.each([
    ['en_GB', 'en'],
    ['ja_JP', 'ja'],
  ])('uses the 24-hour locale %s for times in "%s"', (expectedLocale, language) => {
    renderPicker({ mode: 'time', language });

    expect(getPickerProps().locale).toBe(expectedLocale);
  });

  test("applies the app's theme", () => {
    renderPicker({ colorScheme: 'dark', accentColor: '#FFBE1A' });

    expect(getPickerProps()).toMatchObject({ themeVariant: 'dark', accentColor: '#FFBE1A' });
  });
});
