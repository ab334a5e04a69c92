import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { useDevice } from '../../../services/context';
import { useMarkNoticesRead } from '../notices';
import { isTargetRoute, useOpenTarget } from '../useOpenTarget';

/** Opens a tapped payload, `{target, noticeKey?}`. The gateway holds taps until this subscribes. */
export const useNotificationTaps = () => {
  const { pushGateway } = useDevice();
  const container = useContext(NavigationContainerRefContext);
  const openTarget = useOpenTarget();
  const markNoticesRead = useMarkNoticesRead();

  useEffect(
    () =>
      pushGateway.onOpen(({ target, noticeKey }) => {
        if (noticeKey) markNoticesRead([noticeKey]);
        if (!isTargetRoute(target, container.getCurrentRoute())) openTarget(target);
      }),
    [container, markNoticesRead, openTarget, pushGateway],
  );
};
