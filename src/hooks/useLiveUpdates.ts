import {useEffect, useState} from 'react';

import {createPushGateway, enableSystemAlerts} from '../store/alertThunks';
import {startLiveUpdates, type AlertHistory} from '../store/liveUpdates';
import {useIsOnline} from './useSession';
import {useAppDispatch, useAppSelector} from './useStore';

/** Keeps the selected business live while the caller is mounted and `isEnabled` is true. */
export function useLiveUpdates(isEnabled: boolean): void {
  const dispatch = useAppDispatch();
  const shouldConnect = useIsOnline() && isEnabled;
  const resumeCount = useAppSelector(state => state.connectivity.resumeCount);
  const [pushGateway] = useState(() => dispatch(createPushGateway()));
  const [history] = useState<AlertHistory>(() => ({
    startedAtMs: Date.now(),
    shownIds: new Set(),
  }));

  useEffect(() => {
    if (shouldConnect) {
      dispatch(enableSystemAlerts(pushGateway));
    }
  }, [dispatch, pushGateway, shouldConnect]);

  // The system can drop a background socket without a close event, so each resume opens a new one.
  useEffect(() => {
    if (shouldConnect) {
      return dispatch(startLiveUpdates(pushGateway, history));
    }
  }, [dispatch, pushGateway, history, shouldConnect, resumeCount]);
}
