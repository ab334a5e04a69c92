import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { features } from '../features';
import AccountProvider from '../features/auth/components/AccountProvider';
import { selectActiveUserId } from '../features/auth/sessionSlice';
import { useDevice } from '../services/context';
import { toNavigationTheme } from '../theme/libraryThemes';
import { useTheme } from '../theme/theme';
import { PendingLinkProvider } from './links';
import ScreenStack from './ScreenStack';
import SignedInNavigator from './SignedInNavigator';

const SIGNED_OUT_SCREENS = Object.assign(
  {},
  ...features.map((feature) => feature.signedOutScreens),
);

const RootNavigator = () => {
  const userId = useSelector(selectActiveUserId);
  const theme = useTheme();
  const navigationTheme = useMemo(() => toNavigationTheme(theme), [theme]);
  const { pushGateway } = useDevice();

  // Not an unmount cleanup: reminders must outlive the app, and end only with the session.
  useEffect(() => {
    if (!userId) pushGateway.clearNotifications();
  }, [pushGateway, userId]);

  return (
    <PendingLinkProvider>
      <NavigationContainer key={userId} theme={navigationTheme} documentTitle={{ enabled: false }}>
        {userId ? (
          <AccountProvider userId={userId} features={features}>
            <SignedInNavigator />
          </AccountProvider>
        ) : (
          <ScreenStack screens={SIGNED_OUT_SCREENS} />
        )}
      </NavigationContainer>
    </PendingLinkProvider>
  );
};

export default RootNavigator;
