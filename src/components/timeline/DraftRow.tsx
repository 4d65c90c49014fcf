import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api';
import {
  isDraftEditable,
  useDraftActions,
  type Draft,
  type DraftStatus,
} from '../../hooks';
import {joinDetails} from '../../utils';
import {
  Amount,
  Badge,
  CategoryIcon,
  StatusBadge,
  SwipeableRow,
  type Action,
  type SwipeAction,
} from '..';
import {RowFooter} from './RowFooter';
import {useDiscardDraft} from './useDiscardDraft';

export function DraftBadge({status}: Pick<Draft, 'status'>): ReactElement {
  const {t} = useTranslation('sync');
  if (status === 'failed' || status === 'refused') {
    return (
      <Badge
        label={t(`status.${status}`)}
        tone="danger"
        icon="alert-circle-outline"
      />
    );
  }
  return (
    <StatusBadge status={status === 'synced' ? 'pending' : 'draft_local'} />
  );
}

interface DraftRowProps {
  draft: Draft;
  siteName?: string;
}

/** An expense that is still on the phone. It opens the sync list. */
export const DraftRow = memo(function DraftRowContent({
  draft,
  siteName,
}: DraftRowProps): ReactElement {
  const {t} = useTranslation(['sync', 'common']);
  const {navigate} = useNavigation();
  const {retryDraft} = useDraftActions();
  const discardDraft = useDiscardDraft();
  const {id, amount, category, note, status, error} = draft;
  const categoryName = t(`common:category.${category}`);

  const editAction: SwipeAction = {
    label: t('common:actions.edit'),
    icon: 'pencil-outline',
    tone: 'primary',
    onPress: () => navigate('ExpenseForm', {mode: 'editDraft', draftId: id}),
  };
  const discardAction: SwipeAction = {
    label: t('common:actions.discard'),
    icon: 'delete-outline',
    tone: 'danger',
    onPress: () => discardDraft(draft),
  };
  const actionByStatus: Partial<Record<DraftStatus, Action>> = {
    failed: {
      label: t('retryUpload'),
      icon: 'refresh',
      onPress: () => retryDraft(id),
    },
    refused: editAction,
  };

  return (
    <>
      <SwipeableRow
        testID="draft-row"
        recordId={id}
        actions={isDraftEditable(draft) ? [editAction, discardAction] : []}
        title={note || categoryName}
        subtitle={joinDetails(!!note && categoryName, siteName)}
        leading={<CategoryIcon category={category} />}
        trailing={
          <>
            <Amount value={amount} />
            <DraftBadge status={status} />
          </>
        }
        onPress={status === 'synced' ? undefined : () => navigate('SyncQueue')}
      />
      {error && (
        <RowFooter
          errorMessage={getErrorMessage(error)}
          action={actionByStatus[status]}
        />
      )}
    </>
  );
});
