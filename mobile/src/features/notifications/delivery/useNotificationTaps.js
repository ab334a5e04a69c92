import { useEffect } from 'react';
import { useDevice } from '../../../services/context';
import { useMarkNoticesRead } from '../notices';
import { useOpenTarget } from '../useOpenTarget';

/** Opens a tapped payload, `{target, noticeKey?}`. The gateway holds taps until this subscribes. */
export const useNotificationTaps = () => {
  const { pushGateway } = useDevice();
  const openTarget = useOpenTarget();
  const markNoticesRead = useMarkNoticesRead();

  useEffect(
    () =>
      pushGateway.onOpen(({ target, noticeKey }) => {
        if (noticeKey) markNoticesRead([noticeKey]);
        openTarget(target);
      }),
    [markNoticesRead, openTarget, pushGateway],
  );
};
