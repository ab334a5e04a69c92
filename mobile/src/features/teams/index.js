import { startTeamsCache } from './offlineCache';
import DeleteTeamScreen from './screens/DeleteTeamScreen';
import InviteScreen from './screens/InviteScreen';
import JoinTeamScreen from './screens/JoinTeamScreen';
import MyTeamsScreen from './screens/MyTeamsScreen';
import TeamEditorScreen from './screens/TeamEditorScreen';
import TeamScreen from './screens/TeamScreen';

export const teams = {
  screens: {
    MyTeams: MyTeamsScreen,
    Team: TeamScreen,
    TeamEditor: TeamEditorScreen,
    DeleteTeam: DeleteTeamScreen,
    Invite: InviteScreen,
    JoinTeam: JoinTeamScreen,
  },
  links: { JoinTeam: 'join/:code' },
  startService: startTeamsCache,
};
