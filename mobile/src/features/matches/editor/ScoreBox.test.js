import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { createTheme, ThemeContext } from '../../../theme/theme';
import ScoreBox from './ScoreBox';

const EditedScore = () => {
  const [points, setPoints] = useState('9');
  return (
    <ThemeContext value={createTheme('dark', 'en')}>
      <ScoreBox testID="points" value={points} isWinner={points === '11'} onChange={setPoints} />
    </ThemeContext>
  );
};

test('passes corrected points to the native view when they make the side the winner', () => {
  render(<EditedScore />);

  fireEvent.changeText(screen.getByTestId('points'), '11');

  expect(screen.getByTestId('points')).toHaveProp('value', '11');
});
