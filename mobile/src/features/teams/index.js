import { startTeamsCache } from './offlineCache';
import AddMembersScreen from './screens/AddMembersScreen';
import DeleteTeamScreen from './screens/DeleteTeamScreen';
import InviteScreen from './screens/InviteScreen';
import JoinTeamScreen from './screens/JoinTeamScreen';
import MyTeamsScreen from './screens/MyTeamsScreen';
import RenameMemberScreen from './screens/RenameMemberScreen';
import TeamEditorScreen from './screens/TeamEditorScreen';
import TeamScreen from './screens/TeamScreen';

export const teams = {
  screens: {
    MyTeams: MyTeamsScreen,
    Team: TeamScreen,
    TeamEditor: TeamEditorScreen,
    DeleteTeam: DeleteTeamScreen,
    AddMembers: AddMembersScreen,
    RenameMember: RenameMemberScreen,
    Invite: InviteScreen,
    JoinTeam: JoinTeamScreen,
  },
  links: { JoinTeam: 'join/:code' },
  startService: startTeamsCache,
};
