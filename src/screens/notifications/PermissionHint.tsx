import {useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {Banner} from '../../components';
import {useAppSelector} from '../../hooks';
import {usePlatform} from '../../platform/PlatformContext';

/** Links to system settings while notifications are denied, and checks again on return from there. */
export function PermissionHint(): ReactElement | null {
  const {t} = useTranslation(['notifications', 'common']);
  const {permissions} = usePlatform();
  const resumeCount = useAppSelector(state => state.connectivity.resumeCount);
  const [isGranted, setIsGranted] = useState(true);

  useEffect(() => {
    permissions.checkNotifications().then(setIsGranted);
  }, [permissions, resumeCount]);

  if (isGranted) {
    return null;
  }
  return (
    <Banner
      tone="primary"
      icon="bell-off-outline"
      message={t('denied')}
      action={{
        label: t('common:actions.openSettings'),
        onPress: () => permissions.openSystemSettings(),
      }}
    />
  );
}
