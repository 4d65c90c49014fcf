import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {useTranslation} from 'react-i18next';

import {useConfirm} from '../overlays/ConfirmProvider';

/**
 * Asks before the screen closes while `isDirty`, whether by button, gesture or
 * Android's back key. Call the returned function after a save, before navigating.
 */
export function useDiscardGuard(isDirty: boolean): () => void {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isLeavingAllowedRef = useRef(false);

  usePreventRemove(isDirty, async ({data}) => {
    const shouldLeave =
      isLeavingAllowedRef.current ||
      (await confirm({
        title: t('discard.title'),
        message: t('discard.message'),
        confirmLabel: t('actions.discard'),
        cancelLabel: t('discard.keepEditing'),
        isDestructive: true,
      }));
    if (shouldLeave) {
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowedRef.current = true;
  }, []);
}
