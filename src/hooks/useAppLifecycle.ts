import {useEffect, useState} from 'react';
import {AppState} from 'react-native';

import {usePlatform} from '../platform/PlatformContext';
import {alertTapped} from '../store/alertsSlice';
import {appForegrounded, connectivityChanged} from '../store/connectivitySlice';
import {revokePendingSessions} from '../store/revocationThunks';
import {restoreStoredState} from '../store/sessionThunks';
import {useAppDispatch} from './useStore';

/** Feeds the device's events into the store, and returns whether the stored state is loaded. */
export function useAppLifecycle(): boolean {
  const dispatch = useAppDispatch();
  const {connectivity, systemAlerts} = usePlatform();
  const [isRestored, setIsRestored] = useState(false);

  useEffect(
    () =>
      connectivity.subscribe(isOnline =>
        dispatch(connectivityChanged(isOnline)),
      ),
    [dispatch, connectivity],
  );

  useEffect(
    () => systemAlerts.subscribeToTaps(alert => dispatch(alertTapped(alert))),
    [dispatch, systemAlerts],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', appState => {
      if (appState === 'active') {
        dispatch(appForegrounded());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);

  useEffect(() => {
    dispatch(restoreStoredState()).then(() => setIsRestored(true));
    dispatch(revokePendingSessions());
  }, [dispatch]);

  return isRestored;
}
