import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {getErrorMessage} from '../../../api';
import {
  Banner,
  CardSkeleton,
  EmptyState,
  Screen,
  SkeletonGroup,
} from '../../../components';
import {
  isDraftEditable,
  useDraftForEditing,
  useDraftPhotos,
} from '../../../hooks';
import {DraftForm} from './DraftForm';
import {convertToFormValues} from './formValues';
import {useFirstDefined} from './useFirstDefined';

export function EditDraftForm({draftId}: {draftId: string}): ReactElement {
  const {t} = useTranslation(['expense', 'common']);
  const navigation = useNavigation();
  const storedDraft = useDraftForEditing(draftId);
  const draft = useFirstDefined(
    storedDraft && isDraftEditable(storedDraft) ? storedDraft : undefined,
  );
  const photos = useDraftPhotos(draft);

  if (!draft) {
    return (
      <Screen>
        <EmptyState
          icon="cloud-upload-outline"
          title={t('form.draftSentTitle')}
          message={t('form.draftSentMessage')}
          action={{label: t('common:actions.ok'), onPress: navigation.goBack}}
        />
      </Screen>
    );
  }
  if (!photos) {
    return (
      <Screen>
        <SkeletonGroup>
          <CardSkeleton />
        </SkeletonGroup>
      </Screen>
    );
  }
  return (
    <DraftForm
      draftId={draftId}
      initialValues={convertToFormValues(
        {...draft, site_id: draft.siteId},
        photos,
      )}
      notice={
        draft.refusal && (
          <Banner tone="danger" message={getErrorMessage(draft.refusal)} />
        )
      }
    />
  );
}
