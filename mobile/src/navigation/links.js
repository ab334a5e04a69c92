import { getStateFromPath, StackActions, useNavigation } from '@react-navigation/native';
import { LINK_PREFIX } from '@takkyu/core/common/links.js';
import { useContext, useEffect, useState } from 'react';
import { features } from '../features';
import { PendingLinkContext, useDevice } from '../services/context';

const LINK_CONFIG = { screens: Object.assign({}, ...features.map((feature) => feature.links)) };
// Other apps can open any URL. Paths hold only codes and ids, so the rest is ignored.
const LINK_PATTERN = new RegExp(`^${LINK_PREFIX}([\\w/-]+)`);

const parseLink = (url) => {
  const path = LINK_PATTERN.exec(url)?.[1];
  return path && getStateFromPath(path, LINK_CONFIG)?.routes[0];
};

/** Holds the route of the last opened link until sign-in and profile setup are complete. */
export const PendingLinkProvider = ({ children }) => {
  const { links } = useDevice();
  const pendingRouteState = useState(null);
  const [, setPendingRoute] = pendingRouteState;

  useEffect(() => {
    const handleUrl = (url) => {
      const route = url && parseLink(url);
      if (route) setPendingRoute(route);
    };
    links.getInitialUrl().then(handleUrl);
    return links.subscribe(handleUrl);
  }, [links, setPendingRoute]);

  return <PendingLinkContext value={pendingRouteState}>{children}</PendingLinkContext>;
};

export const useOpenPendingLink = () => {
  const navigation = useNavigation();
  const [pendingRoute, setPendingRoute] = useContext(PendingLinkContext);

  useEffect(() => {
    if (!pendingRoute) return;
    setPendingRoute(null);
    navigation.dispatch(StackActions.push(pendingRoute.name, pendingRoute.params));
  }, [navigation, pendingRoute, setPendingRoute]);
};
