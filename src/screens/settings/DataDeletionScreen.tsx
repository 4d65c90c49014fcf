import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

import {useScreenTitle, useSession} from '../../hooks';
import {DeletionForm} from './DeletionForm';
import {useOpenDeletionRequest} from './deletionRequest';
import {DeletionStatus} from './DeletionStatus';

export function DataDeletionScreen(): ReactElement {
  const {t} = useTranslation(['navigation', 'deletion']);
  const {membership} = useSession();
  const request = useOpenDeletionRequest();
  useScreenTitle(t(request ? 'deletion:openRequest' : 'titles.DataDeletion'));
  if (request) {
    return <DeletionStatus request={request} />;
  }
  if (!membership) {
    return <DeletionForm scope="account" />;
  }
  return (
    <DeletionForm scope={membership.is_last_admin ? 'business' : 'member'} />
  );
}
