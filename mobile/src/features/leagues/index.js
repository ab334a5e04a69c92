import { createForfeitSender } from './forfeitSender';
import { startLeaguesCache } from './offlineCache';
import LeagueScreen from './screens/LeagueScreen';
import LeagueSetupScreen from './screens/LeagueSetupScreen';
import LeaguesScreen from './screens/LeaguesScreen';

export const leagues = {
  screens: { League: LeagueScreen, Leagues: LeaguesScreen, LeagueSetup: LeagueSetupScreen },
  createSenders: (context) => ({ forfeit: createForfeitSender(context) }),
  startService: startLeaguesCache,
};
