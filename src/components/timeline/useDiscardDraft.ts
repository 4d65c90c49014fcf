import {useTranslation} from 'react-i18next';

import {useDraftActions, useRunAction, type Draft} from '../../hooks';
import {formatMoney} from '../../utils';
import {useConfirm} from '..';

/** Asks for confirmation, deletes the draft, and shows the outcome. */
export function useDiscardDraft(): (draft: Draft) => Promise<void> {
  const {t} = useTranslation(['sync', 'common']);
  const confirm = useConfirm();
  const runAction = useRunAction();
  const {discardDraft} = useDraftActions();

  return async ({id, amount}) => {
    const isConfirmed = await confirm({
      title: t('discard.title'),
      message: t('discard.message', {amount: formatMoney(amount)}),
      confirmLabel: t('common:actions.discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runAction(discardDraft(id), t('discard.success'));
    }
  };
}
