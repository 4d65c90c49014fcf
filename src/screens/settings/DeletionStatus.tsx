import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {
  getErrorMessage,
  useCancelDeletionRequestMutation,
  type DeletionRequestResponse,
} from '../../api';
import {Banner, Button, Screen, useToast} from '../../components';
import {DeletionEffects} from './DeletionEffects';
import {formatDueDate, getRequestScope} from './deletionRequest';
import {ExportFirstCard} from './ExportFirstCard';

export function DeletionStatus({
  request,
}: {
  request: DeletionRequestResponse;
}): ReactElement {
  const {t} = useTranslation('deletion');
  const [cancelRequest, {error}] = useCancelDeletionRequestMutation();
  const showToast = useToast();
  const scope = getRequestScope(request);

  async function cancel(): Promise<void> {
    const result = await cancelRequest({deletionRequestId: request.id});
    if (!result.error) {
      showToast(t('cancelled'), 'success');
    }
  }

  // Only an admin cancels a member's request, by reactivating them.
  const footer = scope !== 'member' && (
    <>
      {!!error && <Banner tone="danger" message={getErrorMessage(error)} />}
      <Button label={t('cancel')} onPress={cancel} />
    </>
  );

  return (
    <Screen footer={footer}>
      <Banner
        tone="warning"
        icon="delete-clock-outline"
        title={t(`${scope}.due`, {date: formatDueDate(request)})}
        message={t(`${scope}.meanwhile`)}
      />
      {scope === 'business' && <ExportFirstCard />}
      <DeletionEffects scope={scope} />
    </Screen>
  );
}
