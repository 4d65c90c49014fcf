import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {api, getErrorMessage} from '../../api';
import {Button, useToast} from '../../components';
import {useSession} from '../../hooks';

interface CheckAccessButtonProps {
  /** Shown when there is still no access. Otherwise the navigator moves on. */
  unchangedMessage: string;
}

export function CheckAccessButton({
  unchangedMessage,
}: CheckAccessButtonProps): ReactElement {
  const {t} = useTranslation('auth');
  const [fetchAccount] = api.endpoints.getAccount.useLazyQuery();
  const {membership} = useSession();
  const showToast = useToast();

  async function checkAccess(): Promise<void> {
    try {
      const {memberships} = await fetchAccount().unwrap();
      const hasAccess = memberships.some(
        ({id, active}) => active && (!membership || id === membership.id),
      );
      if (!hasAccess) {
        showToast(unchangedMessage, 'error');
      }
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    }
  }

  return (
    <Button
      variant="tonal"
      icon="refresh"
      label={t('checkAgain')}
      onPress={checkAccess}
    />
  );
}
