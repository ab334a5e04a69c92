import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import TestThemeProvider from '../../../../test/screens/TestThemeProvider';
import UncontrolledTextInput from './UncontrolledTextInput';

const TitleInput = ({ colorScheme }) => {
  const [title, setTitle] = useState('Practice');
  return (
    <TestThemeProvider colorScheme={colorScheme}>
      <UncontrolledTextInput testID="title" value={title} onChange={setTitle} />
    </TestThemeProvider>
  );
};

test('does not write typed text back to the native view', () => {
  render(<TitleInput colorScheme="light" />);

  fireEvent.changeText(screen.getByTestId('title'), 'Doubles night');

  expect(screen.getByTestId('title')).toHaveProp('defaultValue', 'Practice');
});

test('sets defaultValue to the typed text when the colour scheme changes', () => {
  render(<TitleInput colorScheme="light" />);
  fireEvent.changeText(screen.getByTestId('title'), 'Doubles night');

  screen.rerender(<TitleInput colorScheme="dark" />);

  expect(screen.getByTestId('title')).toHaveProp('defaultValue', 'Doubles night');
});
