import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import ScrollBody from '../components/ScrollBody';
import { features } from '../features';
import SignOutButton from '../features/auth/components/SignOutButton';
import NotificationDelivery from '../features/notifications/delivery/NotificationDelivery';
import { useMe } from '../features/profile/queries';
import ProfileSetupScreen from '../features/profile/screens/ProfileSetupScreen';
import { useOpenPendingLink } from './links';
import ScreenStack from './ScreenStack';
import TabsNavigator from './TabsNavigator';

const SETUP_SCREENS = { ProfileSetup: ProfileSetupScreen };
const APP_SCREENS = Object.assign(
  { Tabs: TabsNavigator },
  ...features.map((feature) => feature.screens),
);

const AppStack = () => {
  useOpenPendingLink();
  return (
    <>
      <ScreenStack screens={APP_SCREENS} />
      <NotificationDelivery />
    </>
  );
};

const SignedInNavigator = () => {
  const meQuery = useMe();
  if (!meQuery.data) {
    return (
      <Screen>
        <ScrollBody>
          <QueryState query={meQuery} />
          {meQuery.isError && <SignOutButton />}
        </ScrollBody>
      </Screen>
    );
  }
  return meQuery.data.displayName ? <AppStack /> : <ScreenStack screens={SETUP_SCREENS} />;
};

export default SignedInNavigator;
