import { combineCleanups } from '../../utils/combineCleanups';
import { messagesSlice, selectDraftCount } from './messagesSlice';
import { createMessageSender, createReadMarkerSender, startMessageSync } from './messageSync';
import { startMessagesCache } from './offlineCache';
import BlockedPlayersScreen from './screens/BlockedPlayersScreen';
import ConversationScreen from './screens/ConversationScreen';
import MessagesScreen from './screens/MessagesScreen';
import NewMessageScreen from './screens/NewMessageScreen';
import PlayerProfileScreen from './screens/PlayerProfileScreen';
import PlayerSearchScreen from './screens/PlayerSearchScreen';
import ReportScreen from './screens/ReportScreen';
import { useUnreadTotal } from './useConversationRows';

export const messages = {
  tab: {
    name: 'Messages',
    component: MessagesScreen,
    labelKey: 'messages.title',
    icon: 'message-text',
    useBadgeCount: useUnreadTotal,
  },
  screens: {
    Conversation: ConversationScreen,
    NewMessage: NewMessageScreen,
    PlayerSearch: PlayerSearchScreen,
    PlayerProfile: PlayerProfileScreen,
    BlockedPlayers: BlockedPlayersScreen,
    Report: ReportScreen,
  },
  slices: [messagesSlice],
  unsavedWork: { labelKey: 'auth.signOut.drafts', selectCount: selectDraftCount },
  createSenders: (context) => ({
    message: createMessageSender(context),
    readMarker: createReadMarkerSender(context),
  }),
  startService: (context) =>
    combineCleanups([startMessageSync(context), startMessagesCache(context)]),
};
