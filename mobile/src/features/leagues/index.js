import { startLeaguesCache } from './offlineCache';
import { createForfeitSender } from './queuedResults';
import LeagueScreen from './screens/LeagueScreen';
import LeagueSetupScreen from './screens/LeagueSetupScreen';
import LeaguesScreen from './screens/LeaguesScreen';

export const leagues = {
  screens: { League: LeagueScreen, Leagues: LeaguesScreen, LeagueSetup: LeagueSetupScreen },
  createSenders: (context) => ({ forfeit: createForfeitSender(context) }),
  startService: startLeaguesCache,
};
