import ScoreboardScreen from './screens/ScoreboardScreen';
import ScoreboardSetupScreen from './screens/ScoreboardSetupScreen';

export const scoreboard = {
  screens: { Scoreboard: ScoreboardScreen, ScoreboardSetup: ScoreboardSetupScreen },
};
