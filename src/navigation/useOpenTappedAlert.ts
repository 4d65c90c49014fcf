import {useEffect} from 'react';

import {
  useAppDispatch,
  useAppSelector,
  useMembership,
  useOpenNotification,
} from '../hooks';
import {alertHandled} from '../store/alertsSlice';

/** Opens a tapped alert's record once its business is on screen. */
export function useOpenTappedAlert(): void {
  const dispatch = useAppDispatch();
  const alert = useAppSelector(state => state.alerts.tappedAlert);
  const organizationId = useMembership().organization.id;
  const openNotification = useOpenNotification();

  useEffect(() => {
    if (alert?.organizationId === organizationId) {
      dispatch(alertHandled());
      openNotification({
        id: alert.notificationId,
        type: alert.notificationType,
        ref_id: alert.refId,
        read: false,
      });
    }
  }, [dispatch, alert, organizationId, openNotification]);
}
