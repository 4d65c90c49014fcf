import {usePreventRemoveContext} from '@react-navigation/native';
import {useEffect, useRef, type ReactNode} from 'react';

import {useConfirmDiscard} from '../components';
import {useAppDispatch, useAppSelector} from '../hooks';
import {alertHandled} from '../store/alertsSlice';
import {findMembership, organizationSelected} from '../store/sessionSlice';

/**
 * Switches to a tapped alert's business, or drops an alert that the account cannot
 * open. A switch closes every screen without running its discard guard, so this
 * asks instead. Render it inside the stack navigator, which tracks the guards.
 */
export function TappedBusinessSelector({
  children,
}: {
  children: ReactNode;
}): ReactNode {
  const dispatch = useAppDispatch();
  const alert = useAppSelector(state => state.alerts.tappedAlert);
  const account = useAppSelector(state => state.session.account);
  const selectedId = useAppSelector(state => state.session.organizationId);
  const {preventedRoutes} = usePreventRemoveContext();
  const confirmDiscard = useConfirmDiscard();
  const askedAlertRef = useRef<typeof alert>(null);
  const hasUnsavedInput = Object.values(preventedRoutes).some(
    route => route.preventRemove,
  );

  useEffect(() => {
    if (!alert || !account || alert === askedAlertRef.current) {
      return;
    }
    const {organizationId} = alert;
    const switchAction = organizationSelected(organizationId);
    if (!findMembership(account, organizationId)?.active) {
      dispatch(alertHandled());
    } else if (!hasUnsavedInput) {
      dispatch(switchAction);
    } else if (organizationId !== selectedId) {
      askedAlertRef.current = alert;
      confirmDiscard().then(isConfirmed =>
        dispatch(isConfirmed ? switchAction : alertHandled()),
      );
    }
  }, [dispatch, confirmDiscard, alert, account, selectedId, hasUnsavedInput]);

  return children;
}
