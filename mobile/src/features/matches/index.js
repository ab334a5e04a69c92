import { matchesSlice } from './matchesSlice';
import { createMatchSender } from './matchSender';
import { startMatchesCache } from './offlineCache';
import { scoredMatchSlice, selectScoredMatch } from './scoredMatchSlice';
import MatchDetailScreen from './screens/MatchDetailScreen';
import MatchEditorScreen from './screens/MatchEditorScreen';
import MatchesScreen from './screens/MatchesScreen';
import PlayerRecordScreen from './screens/PlayerRecordScreen';
import RankingsScreen from './screens/RankingsScreen';
import TeamAnalysisScreen from './screens/TeamAnalysisScreen';

export const matches = {
  tab: {
    name: 'Matches',
    component: MatchesScreen,
    labelKey: 'matches.title',
    icon: 'table-tennis',
  },
  screens: {
    MatchDetail: MatchDetailScreen,
    MatchEditor: MatchEditorScreen,
    PlayerRecord: PlayerRecordScreen,
    Rankings: RankingsScreen,
    TeamAnalysis: TeamAnalysisScreen,
  },
  slices: [matchesSlice, scoredMatchSlice],
  createSenders: (context) => ({ match: createMatchSender(context) }),
  startService: startMatchesCache,
  unsavedWork: {
    labelKey: 'auth.signOut.scoredMatch',
    selectCount: (state) => (selectScoredMatch(state).match ? 1 : 0),
  },
};
