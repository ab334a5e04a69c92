import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import TestThemeProvider from '../../../../../test/screens/TestThemeProvider';
import ScoreBox from './ScoreBox';

const EditedScore = () => {
  const [points, setPoints] = useState('9');
  return (
    <TestThemeProvider>
      <ScoreBox testID="points" value={points} isWinner={points === '11'} onChange={setPoints} />
    </TestThemeProvider>
  );
};

test('passes corrected points to the native view when they make the side the winner', () => {
  render(<EditedScore />);

  fireEvent.changeText(screen.getByTestId('points'), '11');

  expect(screen.getByTestId('points')).toHaveProp('value', '11');
});
