import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api';
import {useDraftActions, type Draft} from '../../hooks';
import {formatMoney} from '../../utils';
import {useConfirm, useToast} from '..';

/** Asks for confirmation, deletes the draft, and shows the outcome. */
export function useDiscardDraft(): (draft: Draft) => Promise<void> {
  const {t} = useTranslation(['sync', 'common']);
  const confirm = useConfirm();
  const showToast = useToast();
  const {discardDraft} = useDraftActions();

  return async ({id, amount}) => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message', {amount: formatMoney(amount)}),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    try {
      await discardDraft(id);
      showToast(t('discard.success'), 'success');
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  };
}
