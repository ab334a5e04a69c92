import { act, fireEvent, screen } from '@testing-library/react-native';

// fireEventAsync would await the handler, which may itself be waiting for a dialog.
const dispatchEvent = (element, eventName, ...eventArguments) =>
  act(async () => {
    fireEvent(element, eventName, ...eventArguments);
  });

export const pressRole = async (role, name) =>
  dispatchEvent(await screen.findByRole(role, { name }), 'press');

export const pressButton = (name) => pressRole('button', name);

/** Presses `element` twice before React re-renders. */
export const doublePress = (element) =>
  act(async () => {
    fireEvent.press(element);
    fireEvent.press(element);
    await jest.advanceTimersByTimeAsync(10);
  });

export const doublePressButton = async (name) =>
  doublePress(await screen.findByRole('button', { name }));

export const fillField = async (label, text) =>
  dispatchEvent(await screen.findByLabelText(label), 'changeText', text);

export const pickDateTime = async (label, date) => {
  await pressButton(new RegExp(`^${label}: `));
  await dispatchEvent(screen.getByTestId('date-time-picker'), 'change', date);
};

export const submitSignIn = async ({ email, password }) => {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
};
