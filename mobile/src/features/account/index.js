import AccountScreen from './screens/AccountScreen';
import DeleteAccountScreen from './screens/DeleteAccountScreen';
import DisplayScreen from './screens/DisplayScreen';
import LinkMemberScreen from './screens/LinkMemberScreen';
import MeScreen from './screens/MeScreen';

export const account = {
  tab: { name: 'Me', component: MeScreen, labelKey: 'account.title', icon: 'account-circle' },
  screens: {
    Account: AccountScreen,
    DeleteAccount: DeleteAccountScreen,
    Display: DisplayScreen,
    LinkMember: LinkMemberScreen,
  },
};
