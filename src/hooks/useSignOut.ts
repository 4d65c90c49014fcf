import {useTranslation} from 'react-i18next';

import {useConfirm} from '../components';
import {signOut} from '../store/sessionThunks';
import {useAppDispatch, useAppSelector} from './useStore';

/** Returns the function that asks, with a warning about unsent drafts, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const {t} = useTranslation('navigation');
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const unsentCount = useAppSelector(
    ({drafts}) => drafts.items.filter(({status}) => status !== 'synced').length,
  );

  return async () => {
    const isConfirmed = await confirm({
      title: t('signOut.title'),
      message:
        unsentCount > 0
          ? t('signOut.unsentDrafts', {count: unsentCount})
          : t('signOut.message'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await dispatch(signOut());
    }
  };
}
