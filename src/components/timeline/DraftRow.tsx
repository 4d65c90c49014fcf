import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../api';
import {isDraftEditable, useDraftActions, type Draft} from '../../hooks';
import {joinDetails} from '../../utils';
import {
  Amount,
  Badge,
  CategoryIcon,
  StatusBadge,
  SwipeableRow,
  type SwipeAction,
} from '..';
import {RowAction} from './RowAction';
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

  return (
    <>
      <SwipeableRow
        testID="draft-row"
        recordId={id}
        actions={isDraftEditable(draft) ? [editAction, discardAction] : []}
        title={note || categoryName}
        subtitle={
          error
            ? getErrorMessage(error)
            : joinDetails(!!note && categoryName, siteName)
        }
        subtitleColor={error ? 'danger' : 'textSecondary'}
        leading={<CategoryIcon category={category} />}
        trailing={
          <>
            <Amount value={amount} />
            <DraftBadge status={status} />
          </>
        }
        onPress={status === 'synced' ? undefined : () => navigate('SyncQueue')}
      />
      {status === 'failed' && (
        <RowAction
          icon="refresh"
          label={t('retryUpload')}
          onPress={() => retryDraft(id)}
        />
      )}
      {status === 'refused' && <RowAction {...editAction} />}
    </>
  );
});
